import type { Competition } from '@loadcall/shared/models/competition';
import type { ScoreSheet } from '@loadcall/shared/models/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Flash } from '@/components/ui/motion/Flash';
import { Text } from '@/components/ui/Text';
import { useSectionAccess } from '@/hooks/competition/useSectionQuery';
import { useDisciplineRanks } from '@/hooks/results/useResultsQuery';
import { useScoreSheet } from '@/hooks/results/useScoreSheet';
import { useStandingsView } from '@/hooks/results/useStandingsView';
import { useLayout } from '@/hooks/ui/useLayout';
import { describeRow } from '@/utils/results/rowDescription';
import { buildRowView, getStandingsTitle } from '@/utils/results/standingsView';
import { RankBadge } from './RankBadge';
import { StatusLine } from './StatusLine';

// Paging through a whole field would keep the leaders off the board for minutes.
const MAX_LISTED_COUNT = 10;

interface BoardStandingsProps {
  competition: Competition;
  rowCount: number;
  /** Counts up without end. The pages of all disciplines repeat. */
  pageIndex: number;
}

interface BoardPage {
  disciplineId: string;
  className: string | null;
  startIndex: number;
  endIndex: number;
}

function BoardTable({ sheet, page }: { sheet: ScoreSheet; page: BoardPage }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const view = useStandingsView(sheet, page.className);
  return (
    <Card isPadded={false}>
      <View className="gap-1 p-4">
        <Text role="heading" aria-level={2} variant="title" size={24}>
          {getStandingsTitle(t, view)}
        </Text>
        <StatusLine view={view} />
      </View>
      {view.rows.slice(page.startIndex, page.endIndex).map((row) => {
        const { name, totalText } = buildRowView(t, view, row);
        return (
          <View
            key={row.entrant.id}
            accessible
            role="group"
            aria-label={describeRow(t, view, row, false)}
            className="min-h-14 flex-row flex-wrap items-center gap-x-3 border-t border-border px-4 py-1"
          >
            <RankBadge rank={row.rank} hasMedalColor={view.hasMedals} size={40} />
            <Text
              variant="heading"
              size={17}
              numberOfLines={isLargeText ? undefined : 2}
              className="min-w-24 flex-1"
            >
              {name}
            </Text>
            <Text variant="number" size={22}>
              {totalText}
            </Text>
            <Flash value={row.total} itemId={`${page.disciplineId} ${page.className}`} />
          </View>
        );
      })}
    </Card>
  );
}

function LoadedBoardTable({
  competition,
  page,
}: {
  competition: Competition;
  page: BoardPage;
}): ReactElement | null {
  const { data: sheet } = useScoreSheet(competition, page.disciplineId);
  return sheet ? <BoardTable sheet={sheet} page={page} /> : null;
}

export function BoardStandings({
  competition,
  rowCount,
  pageIndex,
}: BoardStandingsProps): ReactElement | null {
  const { isLocked } = useSectionAccess(competition, 'results');
  const { data: disciplines = [] } = useDisciplineRanks(competition);
  const pageSize = Math.max(1, rowCount);
  const pages = disciplines.flatMap(({ disciplineId, medalClasses }) =>
    medalClasses.flatMap(({ className, rankedCount }) =>
      Array.from({ length: Math.ceil(Math.min(rankedCount, MAX_LISTED_COUNT) / pageSize) }, (_, index) => ({
        disciplineId,
        className,
        startIndex: index * pageSize,
        endIndex: (index + 1) * pageSize,
      })),
    ),
  );
  const page = pages[pageIndex % pages.length];
  return page && !isLocked ? <LoadedBoardTable competition={competition} page={page} /> : null;
}
