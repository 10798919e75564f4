import { getRankMove } from '@loadcall/shared/scoring/highlights';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRow } from '@/utils/results/rowDescription';
import { buildRowView } from '@/utils/results/standingsView';
import { CardRowContent, RoundScoreLine } from './CardRowContent';
import { EntrantName } from './EntrantName';
import { RankBadge } from './RankBadge';
import { StandingsRowFrame, type ListedRowProps } from './StandingsRowFrame';
import { TableRowContent } from './StandingsTable';
import type { TableLayout } from './tableLayout';

interface OverallRowProps extends ListedRowProps {
  /** Null draws the row as a card. */
  layout: TableLayout | null;
}

export const OverallRow = memo(function OverallRow({ layout, ...props }: OverallRowProps): ReactElement {
  const { t } = useTranslation();
  const { view, row, index, isStarred } = props;
  const rowView = buildRowView(t, view, row);
  const badge = <RankBadge rank={row.rank} hasMedalColor={view.hasMedals} />;
  const name = <EntrantName rowView={rowView} move={getRankMove(row)} isStarred={isStarred} />;
  const isLeader = row.rank === 1 && view.sheet.discipline.state !== 'official';
  const repeatsTotal = view.columns.length === 1 && row.rank !== null;
  return (
    <StandingsRowFrame
      {...props}
      label={describeRow(t, view, row, isStarred)}
      hasTopEdge={index === 0 && !layout}
    >
      {layout ? (
        <TableRowContent rowView={rowView} layout={layout} badge={badge} name={name} />
      ) : (
        <CardRowContent
          badge={badge}
          figure={rowView.totalText}
          notes={[
            isLeader ? t('results.leader') : rowView.gapText,
            rowView.averageText && t('results.averageValue', { average: rowView.averageText }),
          ]}
        >
          {name}
          {!repeatsTotal && (
            <RoundScoreLine cells={rowView.cells} isRoundStarted={Boolean(view.openRound?.scoredCount)} />
          )}
        </CardRowContent>
      )}
    </StandingsRowFrame>
  );
});
