import { findRole } from '@loadcall/shared/access/viewer';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPORT_STYLES } from '@/constants/sports';
import { useFormat } from '@/hooks/ui/useFormat';
import { useViewerStore } from '@/store/viewerStore';
import { joinDetails } from '@/utils/text/bidi';

export function EventSportList({ event }: { event: MultiSportEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const viewer = useViewerStore();
  const hasSports = event.sports.length > 0;

  function getSportHref(sportId: string): string {
    return findRole(viewer, sportId) === 'organiser'
      ? `/competitions/${sportId}/organise`
      : `/competitions/${sportId}`;
  }

  return (
    <Section label={t('meetForm.sports')}>
      {hasSports ? (
        <RowGroup>
          {event.sports.map((sport) => (
            <ListRow
              key={sport.id}
              {...SPORT_STYLES[sport.sport]}
              title={sport.name}
              subtitle={joinDetails(formatDateRange(sport, sport.zone), sport.venueName)}
              href={getSportHref(sport.id)}
            />
          ))}
        </RowGroup>
      ) : (
        <Text tone="muted">{t('meetForm.noSports')}</Text>
      )}
      {viewer.account?.isAdministrator && (
        <Button
          variant={hasSports ? 'secondary' : 'primary'}
          icon="add"
          label={t('meetForm.addSport')}
          href={`/admin/new-competition?eventId=${event.id}`}
        />
      )}
    </Section>
  );
}
