import type { EntryImportSummary, EntryOutcome, ImportedAthlete } from '@loadcall/shared/models/entryImport';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BibBadge } from '@/components/roster/BibBadge';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { GroupedRow } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/tones';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { describeAthlete } from '@/utils/roster/athleteText';
import { joinDetails } from '@/utils/text/bidi';

const OUTCOMES: EntryOutcome[] = ['added', 'entered', 'updated', 'unchanged'];
const OUTCOME_TONES: Record<EntryOutcome, Tone> = {
  added: 'success',
  entered: 'info',
  updated: 'warning',
  unchanged: 'muted',
};

function CountTile({
  label,
  count,
  tone,
}: {
  label: string;
  count: number;
  tone: Tone;
}): ReactElement | null {
  if (count === 0) return null;
  return (
    <Card label={joinDetails(label, String(count))} className="min-w-24 max-w-full grow gap-1">
      <Text variant="number" tone={tone}>
        {count}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Card>
  );
}

function PreviewRow({ athlete }: { athlete: ImportedAthlete }): ReactElement {
  const { t } = useTranslation();
  const { eventId } = useCompetition();
  const { name, bib, delegation, classes, teamNames, sportNames, outcome } = athlete;
  return (
    <ListRow
      leading={<BibBadge bib={bib} />}
      title={name}
      subtitle={joinDetails(
        describeAthlete(t, { delegation, classes }),
        ...teamNames.filter((teamName) => teamName !== delegation),
        ...(eventId ? sportNames : []),
      )}
      trailing={<Chip tone={OUTCOME_TONES[outcome]} label={t(`entryImport.outcomes.${outcome}`)} />}
    />
  );
}

export function PreviewList({
  summary,
  header,
}: {
  summary: EntryImportSummary;
  header: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { athletes, athleteCounts, addedTeamCount } = summary;
  return (
    <List
      data={athletes}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} rowCount={athletes.length}>
          <PreviewRow athlete={item} />
        </GroupedRow>
      )}
      header={
        <>
          {header}
          <View className="flex-row flex-wrap gap-3">
            {OUTCOMES.map((outcome) => (
              <CountTile
                key={outcome}
                label={t(`entryImport.outcomes.${outcome}`)}
                count={athleteCounts[outcome]}
                tone={OUTCOME_TONES[outcome]}
              />
            ))}
            <CountTile label={t('entryImport.newTeams')} count={addedTeamCount} tone="success" />
          </View>
        </>
      }
      hasGaps={false}
      width="narrow"
    />
  );
}
