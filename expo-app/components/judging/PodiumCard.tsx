import { MEDAL_RANK_COUNT } from '@loadcall/shared/constants/scoring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RankBadge } from '@/components/results/RankBadge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { describeIdentity } from '@/utils/results/labels';
import { getEntrantHref, getResultsHref } from '@/utils/results/links';
import { describeRow } from '@/utils/results/rowDescription';
import { buildRowView, type StandingsView } from '@/utils/results/standingsView';

// After an early round, dozens can share first place.
const MAX_LISTED_COUNT = 6;

/** Who wins the medals if the standings are declared official as they are. */
export function PodiumCard({ view }: { view: StandingsView }): ReactElement {
  const { t } = useTranslation();
  const { discipline } = view.sheet;
  const rows = view.rows
    .slice(0, MAX_LISTED_COUNT)
    .filter(({ rank }) => rank !== null && rank <= MEDAL_RANK_COUNT);
  return (
    <RowGroup>
      {rows.map((row) => {
        const { name, totalText } = buildRowView(t, view, row);
        return (
          <ListRow
            key={row.entrant.id}
            leading={<RankBadge rank={row.rank} hasMedalColor={view.hasMedals} />}
            title={name}
            subtitle={describeIdentity(t, row.entrant)}
            trailing={
              <Text variant="number" size={18}>
                {totalText}
              </Text>
            }
            label={describeRow(t, view, row, false)}
            href={getEntrantHref(discipline, row.entrant.id, view.className)}
          />
        );
      })}
      <ListRow
        icon="podium"
        title={t('judging.viewStandings')}
        href={getResultsHref(discipline, view.className)}
      />
    </RowGroup>
  );
}
