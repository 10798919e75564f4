import type { Notice } from '@loadcall/shared/models/notice';
import type { VenueZone } from '@loadcall/shared/time/venueTime';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useIsUnread } from '@/hooks/notices/useUnreadNotices';
import { useFormat } from '@/hooks/ui/useFormat';
import { NoticeBody } from './NoticeBody';
import { NoticeConfirmation } from './NoticeConfirmation';
import { UnreadDot } from './UnreadDot';

interface NoticeCardProps {
  notice: Notice;
  zone: VenueZone;
  /** A chip that names the notice's sport. */
  tag?: ReactNode;
  menuButton?: ReactNode;
}

export function NoticeCard({ notice, zone, tag, menuButton }: NoticeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const isUnread = useIsUnread(notice);
  const { id, number, title, body, priority, audience, amendedAt, publishedAt } = notice;
  return (
    <Card role="article" variant={notice.pinned ? 'edge' : 'plain'} tone="danger" className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        {priority && <Chip tone="danger" icon="alert-circle" label={t('notices.priority')} />}
        {tag}
        <Text variant="caption" weight="medium" tone="muted">
          {t('notices.number', { number })}
        </Text>
        <View className="max-w-full grow flex-row items-center justify-end gap-2">
          {isUnread && <UnreadDot />}
          <Text variant="caption" tone="muted" className="min-w-0 shrink">
            {formatTimestamp(amendedAt ?? publishedAt, zone)}
          </Text>
          {menuButton && <View className="-my-2.5 -me-2.5">{menuButton}</View>}
        </View>
      </View>
      <Text role="heading" aria-level={2} weight="bold" size={16} isUserText>
        {title}
      </Text>
      {body !== '' && <NoticeBody key={id} body={body} />}
      {(audience === 'participants' || amendedAt) && (
        <View className="flex-row flex-wrap gap-2">
          {audience === 'participants' && <Chip icon="people" label={t('notices.participantsOnly')} />}
          {amendedAt && <Chip tone="warning" icon="create" label={t('notices.amended')} />}
        </View>
      )}
      <NoticeConfirmation notice={notice} zone={zone} />
    </Card>
  );
}
