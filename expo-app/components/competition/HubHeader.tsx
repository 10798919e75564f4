import { canOpenSection, findParticipation, findRole } from '@loadcall/shared/access/viewer';
import type { Section } from '@loadcall/shared/constants/competition';
import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FollowButton } from '@/components/ui/FollowButton';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatusChip } from '@/components/ui/StatusChip';
import { Tabs } from '@/components/ui/Tabs';
import { MAX_HEADER_TEXT_SCALE } from '@/constants/typography';
import { useUnreadThreadCount } from '@/hooks/channels/useOwnThreads';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useUnreadNoticeCount } from '@/hooks/notices/useNotices';
import { useNow } from '@/hooks/time/useClock';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLayout } from '@/hooks/ui/useLayout';
import { useViewerStore } from '@/store/viewerStore';
import { listSections } from '@/utils/competition/links';
import { joinDetails } from '@/utils/text/bidi';

export function HubHeader({ section }: { section: Section | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatZonedTime } = useFormat();
  const { isWide, isLargeText } = useLayout();
  const competition = useCompetition();
  const viewer = useViewerStore();
  const nowMs = useNow(MINUTE_MS);
  const { id, name, eventId, eventName, venueName, zone } = competition;
  const path = `/competitions/${id}`;
  const isCompact = !isWide || isLargeText;
  const isOrganiser = findRole(viewer, id) === 'organiser';
  // A participant's code keeps the competition on Home and in the alerts, so unfollowing would do nothing.
  const isParticipant = findParticipation(viewer, id) !== null;
  // A narrow header has room for one name, and beside Organise only for a short one.
  const locationNames = isCompact ? [(!isOrganiser && eventName) || venueName] : [eventName, venueName];
  const unreadCounts: Partial<Record<Section, number>> = {
    notices: useUnreadNoticeCount(competition),
    channels: useUnreadThreadCount(competition),
  };
  const tabs = listSections(competition).map((value) => ({
    value,
    label: t(`sections.${value}`),
    isLocked: !canOpenSection(viewer, competition, value),
    count: unreadCounts[value],
    countLabel: t('hub.unread', { value: unreadCounts[value] ?? 0 }),
  }));

  function openSection(selectedSection: Section): void {
    if (!canOpenSection(viewer, competition, selectedSection))
      router.push(`${path}/unlock?section=${selectedSection}`);
    else if (selectedSection !== section) router.replace(`${path}/${selectedSection}`);
  }

  const organiseButton = isCompact ? (
    <IconButton variant="primary" icon="options" label={t('common.organise')} href={`${path}/organise`} />
  ) : (
    <Button label={t('common.organise')} href={`${path}/organise`} />
  );
  return (
    <ScreenHeader
      title={name}
      subtitle={joinDetails(...locationNames, formatZonedTime(nowMs, zone))}
      backHref={eventId ? `/events/${eventId}` : '/'}
      status={<StatusChip range={competition} maxScale={MAX_HEADER_TEXT_SCALE} />}
      actions={
        (!isParticipant || isOrganiser) && (
          <>
            {!isParticipant && <FollowButton kind="competition" id={id} name={name} isCompact={isCompact} />}
            {isOrganiser && organiseButton}
          </>
        )
      }
      tabs={<Tabs label={t('hub.sections')} options={tabs} value={section} onChange={openSection} />}
    />
  );
}
