import { getJumpKey } from '@loadcall/shared/manifest/slots';
import type { PendingRound } from '@loadcall/shared/models/manifest';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDeskHref } from '@/hooks/manifest/useDeskData';
import { moveToFront } from '@/utils/arrays';
import { formatRound } from '@/utils/manifest/loadText';
import { joinDetails } from '@/utils/text/bidi';

const MAX_NAMED_GROUP_COUNT = 16;

/** A rejump, a jump-off or the jumpers of a cancelled load, as opposed to a round that is simply next. */
export function isUrgentRound({ hasStarted, isJumpOff }: PendingRound): boolean {
  return hasStarted || isJumpOff;
}

/** Opens the plan for the round, whose preview names everyone. */
function PendingRoundRow({ pendingRound }: { pendingRound: PendingRound }): ReactElement {
  const { t } = useTranslation();
  const deskHref = useDeskHref();
  const { groups } = pendingRound;
  const namedGroups = moveToFront(groups, ({ isRejump }) => isRejump).slice(0, MAX_NAMED_GROUP_COUNT);
  return (
    <Touchable
      href={`${deskHref}/plan?jump=${getJumpKey(pendingRound)}`}
      className="min-h-11 gap-2 border-t border-border px-4 py-3"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text weight="bold">{formatRound(t, pendingRound)}</Text>
          <Text variant="caption" tone="muted">
            {t('manifest.jumperCount', { count: groups.flatMap(({ slots }) => slots).length })}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </View>
      {isUrgentRound(pendingRound) && (
        <View className="flex-row flex-wrap gap-1.5">
          {namedGroups.map(({ id, name, isRejump }) => (
            <Chip
              key={id}
              tone={isRejump ? 'warning' : 'muted'}
              label={joinDetails(name, isRejump && t('manifestDesk.rejump'))}
            />
          ))}
          {groups.length > namedGroups.length && <Chip label={`+${groups.length - namedGroups.length}`} />}
        </View>
      )}
    </Touchable>
  );
}

export function StillToJump({ query }: { query: UseQueryResult<PendingRound[]> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isPadded={false} testID="still-to-jump">
      <View className="p-4">
        <SectionLabel label={t('manifestDesk.stillToJump')} />
      </View>
      <QueryView
        query={query}
        hasOfflineBanner={false}
        isEmpty={(pendingRounds) => pendingRounds.length === 0}
        empty={
          <Text variant="caption" tone="muted" className="px-4 pb-4">
            {t('manifestDesk.nobodyWaiting')}
          </Text>
        }
      >
        {(pendingRounds) =>
          pendingRounds.map((pendingRound) => (
            <PendingRoundRow key={getJumpKey(pendingRound)} pendingRound={pendingRound} />
          ))
        }
      </QueryView>
    </Card>
  );
}
