import type { Competition } from '@loadcall/shared/models/competition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useCanEditEvent, useOrganisedEvent } from '@/hooks/access/useRole';

const LINKS = [
  { name: 'roster', icon: 'people', subpath: 'roster' },
  { name: 'invitations', icon: 'qr-code', subpath: 'invitations' },
  { name: 'passCheck', icon: 'scan', subpath: 'pass-check' },
  { name: 'inbox', icon: 'chatbubbles', subpath: 'inbox' },
  { name: 'confirmations', icon: 'checkmark-done', subpath: 'confirmations' },
  { name: 'document', icon: 'document-text', subpath: 'document' },
  { name: 'weather', icon: 'speedometer', subpath: 'weather' },
  { name: 'staff', icon: 'id-card', subpath: 'staff' },
  { name: 'details', icon: 'options', subpath: 'details' },
] as const;

export function ManageLinks({ competition }: { competition: Competition }): ReactElement {
  const { t } = useTranslation();
  const { id, eventId } = competition;
  const canEditEvent = useCanEditEvent(useOrganisedEvent(competition));
  return (
    <Section label={t('organise.manage')}>
      <RowGroup>
        {LINKS.map(({ name, icon, subpath }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="muted"
            title={t(`organise.links.${name}`)}
            href={`/competitions/${id}/organise/${subpath}`}
          />
        ))}
        {canEditEvent && (
          <ListRow
            icon="ribbon"
            tone="muted"
            title={t('organise.links.event')}
            href={`/events/${eventId}/edit`}
          />
        )}
      </RowGroup>
    </Section>
  );
}
