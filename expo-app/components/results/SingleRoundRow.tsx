import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeCell } from '@/utils/results/rowDescription';
import { buildCellView, buildRowView, type RoundColumn } from '@/utils/results/standingsView';
import { joinLabelParts } from '@/utils/text/accessibilityLabel';
import { CardRowContent } from './CardRowContent';
import { EntrantName } from './EntrantName';
import { RankBadge } from './RankBadge';
import { StandingsRowFrame, type ListedRowProps } from './StandingsRowFrame';

interface SingleRoundRowProps extends ListedRowProps {
  column: RoundColumn;
  roundRank: number | null;
}

export const SingleRoundRow = memo(function SingleRoundRow({
  column,
  roundRank,
  ...props
}: SingleRoundRowProps): ReactElement {
  const { t } = useTranslation();
  const { view, row, index, isStarred } = props;
  const rowView = buildRowView(t, view, row);
  const cellView = buildCellView(view, row, column);
  const totalText = t('results.labelledValue', { label: t('results.total'), value: rowView.totalText });
  const label = joinLabelParts([roundRank, rowView.name, describeCell(t, view, cellView), totalText]);
  return (
    <StandingsRowFrame {...props} label={label} hasTopEdge={index === 0}>
      <CardRowContent
        badge={<RankBadge rank={roundRank} hasMedalColor={false} />}
        figure={cellView.text}
        figureTone={cellView.tone}
        notes={[totalText]}
      >
        <EntrantName rowView={rowView} move={0} isStarred={isStarred} />
      </CardRowContent>
    </StandingsRowFrame>
  );
});
