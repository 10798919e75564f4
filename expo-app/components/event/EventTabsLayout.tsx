import { Navigator, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PriorityAnnouncement } from '@/components/notices/PriorityAnnouncement';
import { Tabs } from '@/components/ui/Tabs';
import { useEvent } from '@/hooks/event/useEvent';
import { useEventFeed } from '@/hooks/event/useEventFeed';
import { useUnreadCount } from '@/hooks/notices/useUnreadNotices';
import { ChooseSportsButton } from './ChooseSportsButton';
import { EventHeader } from './EventHeader';

function EventTabs(): ReactElement {
  const { t } = useTranslation();
  const event = useEvent();
  const { state } = Navigator.useContext();
  const notices = useEventFeed().data?.notices;
  const unreadCount = useUnreadCount(notices);
  const selectedTab = state.routes[state.index]?.name;
  const hasOwnSportPrompt = selectedTab === 'today' || selectedTab === 'notices';
  const tabs = [
    { value: 'today', label: t('schedule.today') },
    { value: 'schedule', label: t('sections.schedule') },
    {
      value: 'notices',
      label: t('sections.notices'),
      count: unreadCount,
      countLabel: t('hub.unread', { value: unreadCount }),
    },
    { value: 'sports', label: t('event.sports') },
    { value: 'medals', label: t('medals.title') },
  ];

  function openTab(tab: string): void {
    if (tab !== selectedTab) router.replace(`/events/${event.id}/${tab}`);
  }

  return (
    <View className="flex-1 bg-page">
      <EventHeader
        tabs={<Tabs label={t('hub.sections')} options={tabs} value={selectedTab} onChange={openTab} />}
      />
      {!hasOwnSportPrompt && <ChooseSportsButton event={event} className="mx-4 mt-3 md:mx-6" />}
      <Navigator.Slot />
      <PriorityAnnouncement notices={notices ?? []} />
    </View>
  );
}

export function EventTabsLayout(): ReactElement {
  return (
    <Navigator>
      <EventTabs />
    </Navigator>
  );
}
