import type { ScoreSheet } from '@loadcall/shared/models/results';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useStandingsSelection } from '@/hooks/results/useStandingsSelection';
import { useLayout } from '@/hooks/ui/useLayout';
import { refreshPath } from '@/services/api/queryClient';
import type { StandingsView } from '@/utils/results/standingsView';
import { ExportButtons } from './ExportButtons';
import { NoResults } from './NoResults';
import { OpenRoundProgress } from './OpenRoundProgress';
import { ResultsSidePanel } from './ResultsSidePanel';
import { RulesCard } from './RulesCard';
import { StandingsControls } from './StandingsControls';
import { StandingsList } from './StandingsList';
import { StatusLine } from './StatusLine';
import { fitTable, type TableLayout } from './tableLayout';

const SIDE_PANEL_WIDTH = 312;
const PAGE_PADDING = 48;

/** A table that fits only without the side panel takes its place. `sidePanelWidth` is then 0. */
function useStandingsLayout(view: StandingsView): { layout: TableLayout | null; sidePanelWidth: number } {
  const { isWide, isLargeText, hasSidePanel, contentWidth, textScale } = useLayout();
  return useMemo(() => {
    if (!isWide || isLargeText || view.rows.length === 0) return { layout: null, sidePanelWidth: 0 };
    const sidePanelWidth = hasSidePanel ? SIDE_PANEL_WIDTH * textScale : 0;
    const layout = fitTable(view, contentWidth - PAGE_PADDING - sidePanelWidth, textScale);
    if (layout) return { layout, sidePanelWidth };
    return { layout: fitTable(view, contentWidth - PAGE_PADDING, textScale), sidePanelWidth: 0 };
  }, [view, isWide, isLargeText, hasSidePanel, contentWidth, textScale]);
}

export function DisciplineStandings({
  sheet,
  disciplineChips,
}: {
  sheet: ScoreSheet;
  disciplineChips: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const selection = useStandingsSelection(sheet);
  const { view, column } = selection;
  const { layout, sidePanelWidth } = useStandingsLayout(view);
  const hasSidePanel = sidePanelWidth > 0;
  const startedRound = view.openRound?.scoredCount ? view.openRound : null;
  const allClassesAction = {
    label: t('results.searchAllClasses'),
    onPress: () => selection.selectClass(null),
  };

  const header = (
    <>
      <StandingsControls
        selection={selection}
        disciplineChips={disciplineChips}
        searchText={searchText}
        onSearchTextChange={setSearchText}
      />
      <StatusLine view={view} />
      {startedRound && !hasSidePanel && <OpenRoundProgress sheet={sheet} openRound={startedRound} />}
    </>
  );
  const footer = !hasSidePanel && view.rows.length > 0 && (
    <>
      {startedRound && (
        <Text variant="caption" tone="muted">
          {t('results.bracketsHint')}
        </Text>
      )}
      <RulesCard view={view} />
      <ExportButtons view={view} />
    </>
  );
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <StandingsList
          view={view}
          column={column}
          layout={layout}
          searchText={searchText}
          header={header}
          footer={footer}
          empty={
            searchText ? (
              <EmptyState
                icon="search-outline"
                tone="muted"
                title={t('common.noMatches')}
                action={view.className ? allClassesAction : undefined}
              />
            ) : (
              <NoResults />
            )
          }
          onRefresh={() => refreshPath(`/competitions/${sheet.discipline.competitionId}/disciplines`)}
        />
      </View>
      {hasSidePanel && <ResultsSidePanel view={view} width={sidePanelWidth} />}
    </View>
  );
}
