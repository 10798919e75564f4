import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { usePasses, type PassScope } from '@/hooks/usePasses';
import { translatePassCategory } from './passCategory';

/** Renders nothing when the device has no pass for the event or competition. */
export function PassTile({ eventId, competitionId }: PassScope): ReactElement | null {
  const { t } = useTranslation();
  const [pass] = usePasses({ eventId, competitionId });
  if (!pass) return null;
  return (
    <Card variant="highlight" isPadded={false}>
      <ListRow
        icon="qr-code"
        title={t('pass.title')}
        subtitle={t('pass.tileSubtitle', { category: translatePassCategory(t, pass.category) })}
        href={eventId ? `/events/${eventId}/pass` : `/competitions/${competitionId}/pass`}
      />
    </Card>
  );
}
