import { filterLoads, listManifestRows, type ManifestRow } from '@loadcall/shared/manifest/listRows';
import type { Load, Manifest } from '@loadcall/shared/models/manifest';
import { getVenueDate } from '@loadcall/shared/time/venueTime';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { List } from '@/components/ui/List';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useCompetition } from '@/hooks/competition/useCompetition';
import type { CountdownMode } from '@/hooks/manifest/useManifest';
import { useClockValue } from '@/hooks/time/useClock';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLayout } from '@/hooks/ui/useLayout';
import { refreshManifest } from '@/services/manifest/manifestCache';
import type { LoadCardProps } from './LoadCard';
import { DoneHeading, PhaseHeading } from './PhaseHeading';

interface LoadListProps {
  manifest: Manifest;
  countdownMode: CountdownMode;
  renderCard: (props: LoadCardProps) => ReactElement;
  isInitiallyExpanded?: (load: Load) => boolean;
  /** Beside the list on a wide screen, and above it otherwise. */
  panel: ReactNode;
  /** Beside the list on a wide screen, and below it otherwise. */
  secondaryPanel?: ReactNode;
  empty: ReactElement;
}

export function LoadList({
  manifest,
  countdownMode,
  renderCard,
  isInitiallyExpanded,
  panel,
  secondaryPanel,
  empty,
}: LoadListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { hasSidePanel } = useLayout();
  const { id: competitionId, zone } = useCompetition();
  const today = useClockValue((nowMs) => getVenueDate(nowMs, zone));
  const [searchText, setSearchText] = useState('');
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);
  const [expansionByLoadId, setExpansionByLoadId] = useState<Record<string, boolean>>({});
  const onExpandedChange = useCallback(
    (loadId: string, isExpanded: boolean) =>
      setExpansionByLoadId((expansion) => ({ ...expansion, [loadId]: isExpanded })),
    [],
  );
  const { loads, updatedAt } = manifest;
  const rows = useMemo(
    () => listManifestRows(filterLoads(loads, searchText), { zone, today, isDoneExpanded }),
    [loads, searchText, zone, today, isDoneExpanded],
  );

  function renderRow(row: ManifestRow, index: number): ReactElement {
    if (row.kind === 'load') {
      const isExpanded =
        expansionByLoadId[row.load.id] ?? (searchText !== '' || isInitiallyExpanded?.(row.load) === true);
      return renderCard({ load: row.load, countdownMode, isExpanded, onExpandedChange });
    }
    if (row.kind === 'day')
      return (
        <Text role="heading" aria-level={3} weight="bold">
          {formatDay(row.date, 'long')}
        </Text>
      );
    if (row.phase !== 'done')
      return <PhaseHeading phase={row.phase} updatedAt={index === 0 ? updatedAt : undefined} />;
    return (
      <DoneHeading
        loadCount={row.loadCount}
        isExpanded={isDoneExpanded}
        onPress={() => setIsDoneExpanded(!isDoneExpanded)}
      />
    );
  }

  const header = (
    <>
      {!hasSidePanel && panel}
      {loads.length > 0 && (
        <SearchField label={t('manifest.filter')} value={searchText} onChangeText={setSearchText} />
      )}
    </>
  );
  const noMatches = (
    <Text tone="muted" align="center" className="py-6">
      {t('common.noMatches')}
    </Text>
  );
  return (
    <View className="flex-1 flex-row">
      <View className="flex-[5]">
        <List
          testID="load-list"
          data={rows}
          keyExtractor={({ key }) => key}
          getItemType={({ kind }) => kind}
          renderItem={({ item, index }) => renderRow(item, index)}
          header={header}
          footer={!hasSidePanel && secondaryPanel}
          empty={loads.length > 0 ? noMatches : empty}
          width={hasSidePanel ? 'full' : 'regular'}
          onRefresh={() => refreshManifest(competitionId)}
        />
      </View>
      {hasSidePanel && (
        <View className="-ms-2 flex-[3]">
          <ScrollBody width="full">
            {panel}
            {secondaryPanel}
          </ScrollBody>
        </View>
      )}
    </View>
  );
}
