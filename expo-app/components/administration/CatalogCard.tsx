import type { Competition } from '@loadcall/shared/models/competition';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SPORT_STYLES } from '@/constants/sports';
import { useFormat } from '@/hooks/ui/useFormat';
import { joinDetails } from '@/utils/text/bidi';

function CompetitionRow({ competition }: { competition: Competition }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const { id, name, sport, venueName, listed, zone } = competition;
  return (
    <ListRow
      {...SPORT_STYLES[sport]}
      title={name}
      subtitle={joinDetails(
        formatDateRange(competition, zone),
        venueName,
        !listed && t('administration.unlisted'),
      )}
      href={`/competitions/${id}`}
      actions={
        <Button
          variant="ghost"
          label={t('staff.title')}
          accessibilityLabel={t('administration.staffOf', { name })}
          href={`/admin/staff/${id}`}
        />
      }
    />
  );
}

/** An event with its sports, or a competition outside an event. */
export function CatalogCard({ item }: { item: MultiSportEvent | Competition }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  if (!('sports' in item)) {
    return (
      <RowGroup>
        <CompetitionRow competition={item} />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <ListRow
        title={item.name}
        subtitle={formatDateRange(item, item.zone)}
        href={`/events/${item.id}`}
        actions={
          <Button
            variant="ghost"
            label={t('common.edit')}
            accessibilityLabel={t('administration.editNamed', { name: item.name })}
            href={`/events/${item.id}/edit`}
          />
        }
      />
      {item.sports.map((sport) => (
        <CompetitionRow key={sport.id} competition={sport} />
      ))}
      <ListRow
        icon="add"
        tone="muted"
        title={t('administration.addSport')}
        href={`/admin/new-competition?eventId=${item.id}`}
      />
    </RowGroup>
  );
}
