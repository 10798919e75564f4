import type { Load } from '@loadcall/shared/models/manifest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RankBadge } from '@/components/results/RankBadge';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { StarButton } from '@/components/ui/StarButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCompetition } from '@/hooks/competition/useCompetition';
import type { CountdownMode } from '@/hooks/manifest/useManifest';
import type { EntrantRank } from '@/hooks/results/useEntrantRanks';
import { useLayout } from '@/hooks/ui/useLayout';
import { joinDetails } from '@/utils/text/bidi';
import { describeEntry, isTeam, type Entry } from './entry';
import { NextLoadChip } from './NextLoadChip';

interface EntryCardProps {
  entry: Entry;
  ranks: EntrantRank[];
  nextLoad: Load | undefined;
  countdownMode: CountdownMode;
}

export function EntryCard({ entry, ranks, nextLoad, countdownMode }: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { id: competitionId } = useCompetition();
  const { name, details, memberNames } = describeEntry(t, entry);
  const [mainRank] = ranks;
  return (
    <Card isPadded={false} className="grow">
      <Touchable
        href={`/competitions/${competitionId}/${isTeam(entry) ? 'teams' : 'entrants'}/${entry.id}`}
        className="grow gap-3 p-4 web:hover:bg-raised/40"
      >
        <View className={`gap-3 ${isLargeText ? 'items-start' : 'flex-row items-center pe-9'}`}>
          {mainRank ? (
            <View aria-hidden className="rounded-lg bg-raised">
              <RankBadge rank={mainRank.rank} size={40} />
            </View>
          ) : (
            <IconTile icon={isTeam(entry) ? 'people' : 'person'} tone="muted" />
          )}
          <View className="max-w-full shrink gap-0.5">
            <Text variant="heading">{name}</Text>
            {details ? (
              <Text variant="caption" tone="muted">
                {details}
              </Text>
            ) : null}
          </View>
        </View>
        {memberNames ? (
          <Text variant="caption" tone="muted">
            {memberNames}
          </Text>
        ) : null}
        {(nextLoad || mainRank || entry.withdrawn) && (
          <View className="flex-row flex-wrap gap-2">
            {entry.withdrawn && <Chip tone="warning" label={t('roster.withdrawn')} />}
            {nextLoad && <NextLoadChip load={nextLoad} countdownMode={countdownMode} />}
            {ranks.map(({ disciplineId, disciplineName, rank }) => (
              <Chip key={disciplineId} label={joinDetails(t('manifest.rank', { rank }), disciplineName)} />
            ))}
          </View>
        )}
      </Touchable>
      <View className="absolute end-2 top-3.5">
        <StarButton competitionId={competitionId} id={entry.id} name={name} />
      </View>
    </Card>
  );
}
