import type { Notice } from '@loadcall/shared/models/notice';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { getServerNow } from '@/store/clockStore';

/** Tells a screen reader of a priority notice that arrives while the list is open. */
export function PriorityAnnouncement({ notices }: { notices: Notice[] }): ReactElement | null {
  const { t } = useTranslation();
  const [openedAtMs] = useState(getServerNow);
  const notice = notices.find(
    ({ priority, amendedAt, publishedAt }) => priority && Date.parse(amendedAt ?? publishedAt) > openedAtMs,
  );
  const message = notice && t('alerts.priorityNotice', { name: notice.title });
  useAnnouncement(message);
  if (!message || Platform.OS !== 'web') return null;
  return (
    <View role="alert" className="sr-only">
      <Text>{message}</Text>
    </View>
  );
}
