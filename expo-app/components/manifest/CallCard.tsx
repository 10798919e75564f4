import type { Call } from '@loadcall/shared/manifest/nextCall';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Flash } from '@/components/ui/motion/Flash';
import { Text } from '@/components/ui/Text';
import type { CountdownMode } from '@/hooks/manifest/useManifest';
import { useEntrantRanks } from '@/hooks/results/useEntrantRanks';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLayout } from '@/hooks/ui/useLayout';
import { formatRound } from '@/utils/manifest/loadText';
import { getPersonName } from '@/utils/roster/athleteText';
import { joinDetails } from '@/utils/text/bidi';
import { CallCountdown } from './CallCountdown';
import { COUNTDOWN_TONES } from './loadStyles';
import { PreviousCallTime } from './PreviousCallTime';

interface CallCardProps {
  competition: Competition;
  call: Call;
  countdownMode: CountdownMode;
  href?: Href;
  children?: ReactNode;
}

export function CallCard({ competition, call, countdownMode, href, children }: CallCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { isLargeText } = useLayout();
  const { load, slot } = call;
  const { zone } = competition;
  const ranks = useEntrantRanks(competition)(call.starredId);
  // A team whose members jump individual accuracy is ranked in another discipline.
  const standing = ranks.find(({ disciplineId }) => disciplineId === slot.disciplineId) ?? ranks[0];
  const tone = COUNTDOWN_TONES[countdownMode];
  const align = isLargeText ? 'start' : 'end';
  return (
    <Card accessible variant="highlight" tone={tone} href={href} className="gap-2" testID="next-call">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label" tone={tone}>
          {t('manifest.nextCall')}
        </Text>
        <Chip tone="info" icon="star" label={getPersonName(t, call.starredName)} />
      </View>
      {children}
      <View className={`min-h-[50px] gap-x-4 ${isLargeText ? '' : 'flex-row items-center'}`}>
        <CallCountdown load={load} mode={countdownMode} />
        <View className={isLargeText ? '' : 'flex-1'}>
          <Text weight="bold" align={align}>
            {joinDetails(
              t('manifest.loadNumber', { number: load.number }),
              formatTimestamp(load.callTime, zone),
            )}
          </Text>
          <PreviousCallTime load={load} zone={zone} align={align} />
          <Text variant="caption" tone="muted" align={align}>
            {formatRound(t, slot) || load.aircraft}
          </Text>
          {standing && (
            <Text variant="caption" tone="muted" align={align}>
              {joinDetails(
                standing.disciplineId !== slot.disciplineId && standing.disciplineName,
                t('manifest.rank', { rank: standing.rank }),
              )}
            </Text>
          )}
        </View>
      </View>
      <Flash value={`${load.id} ${load.version}`} />
    </Card>
  );
}
