import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import { getDayProgress } from '@loadcall/shared/schedule/days';
import { getVenueDate } from '@loadcall/shared/time/venueTime';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FollowButton } from '@/components/ui/FollowButton';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatusChip } from '@/components/ui/StatusChip';
import { MAX_HEADER_TEXT_SCALE } from '@/constants/typography';
import { useCanEditEvent } from '@/hooks/access/useRole';
import { useEvent } from '@/hooks/event/useEvent';
import { useNow } from '@/hooks/time/useClock';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLayout } from '@/hooks/ui/useLayout';
import { useViewerStore } from '@/store/viewerStore';
import { joinDetails } from '@/utils/text/bidi';

export function EventHeader({ tabs }: { tabs: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange, formatZonedTime } = useFormat();
  const { isWide, isLargeText } = useLayout();
  const event = useEvent();
  const nowMs = useNow(MINUTE_MS);
  const viewer = useViewerStore();
  const { id, name, zone } = event;
  const progress = getDayProgress(event, getVenueDate(nowMs, zone), zone);
  const dayText = progress
    ? t('event.dayOf', { number: progress.dayNumber, total: progress.dayCount })
    : formatDateRange(event, zone);
  // A participant's code already keeps the event on Home.
  const isParticipant = viewer.participations.some(({ eventId }) => eventId === id);
  const canEdit = useCanEditEvent(event);
  const actions = (
    <>
      {!isParticipant && <FollowButton kind="event" id={id} name={name} isCompact={!isWide || isLargeText} />}
      {canEdit && <IconButton icon="create-outline" label={t('common.edit')} href={`/events/${id}/edit`} />}
    </>
  );
  return (
    <ScreenHeader
      title={name}
      subtitle={joinDetails(dayText, formatZonedTime(nowMs, zone))}
      backHref="/"
      status={<StatusChip range={event} maxScale={MAX_HEADER_TEXT_SCALE} />}
      actions={(!isParticipant || canEdit) && actions}
      tabs={tabs}
    />
  );
}
