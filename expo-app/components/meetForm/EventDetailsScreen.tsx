import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { useMemo, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OrganiserRequired } from '@/components/organise/OrganiserRequired';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { MAX_HEADER_TEXT_SCALE } from '@/constants/typography';
import { useCanEditEvent } from '@/hooks/access/useRole';
import { useEvent } from '@/hooks/event/useEvent';
import { EventFields } from './EventFields';
import { buildEventValues, eventFormSchema } from './eventForm';
import { EventSportList } from './EventSportList';
import { LifecycleActions } from './LifecycleActions';
import { useDetailsForm } from './useDetailsForm';

function EventDetailsForm({ event }: { event: MultiSportEvent }): ReactElement {
  const { t } = useTranslation();
  const path = `/events/${event.id}`;
  const storedValues = useMemo(() => buildEventValues(event), [event]);
  const { form, saveBarProps, allowLeaving } = useDetailsForm(path, eventFormSchema, storedValues);
  return (
    <Screen
      title={t('organise.links.event')}
      subtitle={event.name}
      backHref={path}
      status={<StatusChip range={event} maxScale={MAX_HEADER_TEXT_SCALE} />}
      width="narrow"
      footer={<SaveBar {...saveBarProps} />}
    >
      <EventSportList event={event} />
      <FormProvider {...form}>
        <Section label={t('meetForm.steps.about')}>
          <EventFields />
        </Section>
      </FormProvider>
      <LifecycleActions
        path={path}
        record={event}
        deleteWarning={t('meetForm.deleteEventHint')}
        allowLeaving={allowLeaving}
      />
    </Screen>
  );
}

export function EventDetailsScreen(): ReactElement {
  const event = useEvent();
  const canEditEvent = useCanEditEvent(event);
  if (!canEditEvent) return <OrganiserRequired name={event.name} backHref={`/events/${event.id}`} />;
  return <EventDetailsForm event={event} />;
}
