import { findNextCall } from '@loadcall/shared/manifest/nextCall';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardWarnings } from '@/components/manifest/CardWarnings';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { getCountdownMode, useManifest } from '@/hooks/manifest/useManifest';
import { useEntrantRanks } from '@/hooks/results/useEntrantRanks';
import { useLayout } from '@/hooks/ui/useLayout';
import { splitIntoRows } from '@/utils/arrays';
import type { Entry } from './entry';
import { EntryCard } from './EntryCard';

const MIN_COLUMN_WIDTH = 400;

interface EntryGridProps {
  entries: Entry[];
  header: ReactNode;
  onRefresh: () => unknown;
}

export function EntryGrid({ entries, header, onRefresh }: EntryGridProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, textScale } = useLayout();
  const competition = useCompetition();
  const liveManifest = useManifest(competition, competition.hasAircraft);
  const listRanks = useEntrantRanks(competition);
  const loads = liveManifest.manifest?.loads ?? [];
  const columnCount = Math.max(1, Math.floor(contentWidth / (MIN_COLUMN_WIDTH * textScale)));

  // The list's items are whole rows, because FlashList's own columns have no gap between them.
  function renderRow({ item: rowEntries }: { item: Entry[] }): ReactElement {
    const cells = Array.from({ length: columnCount }, (_, columnIndex) => rowEntries[columnIndex]);
    return (
      <View className="flex-row gap-3">
        {cells.map((entry, columnIndex) => (
          <View key={columnIndex} className="flex-1">
            {entry && (
              <EntryCard
                entry={entry}
                ranks={listRanks(entry.id)}
                nextLoad={findNextCall(loads, [entry.id])?.load}
                countdownMode={getCountdownMode(liveManifest)}
              />
            )}
          </View>
        ))}
      </View>
    );
  }

  return (
    <List
      data={splitIntoRows(entries, columnCount)}
      keyExtractor={([firstEntry]) => firstEntry?.id ?? ''}
      renderItem={renderRow}
      header={
        <>
          {loads.length > 0 && <CardWarnings liveManifest={liveManifest} zone={competition.zone} />}
          {header}
        </>
      }
      empty={<EmptyState icon="search" tone="muted" title={t('common.noMatches')} />}
      width="full"
      onRefresh={onRefresh}
    />
  );
}
