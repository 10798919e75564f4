import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_HEADER_TEXT_SCALE } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useLayout } from '@/hooks/ui/useLayout';

export function OfflineAlarm(): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  useAnnouncement(t('manifestDesk.offline'));
  return (
    <View role="alert" className="flex-row items-center gap-4 bg-danger p-4 md:px-6">
      {!isLargeText && <Icon name="cloud-offline" tone="on-accent" size={32} />}
      <View className="flex-1">
        <Text variant="title" tone="on-accent" maxScale={MAX_HEADER_TEXT_SCALE}>
          {t('manifestDesk.offline')}
        </Text>
        <Text weight="medium" tone="on-accent" maxScale={MAX_HEADER_TEXT_SCALE}>
          {t('manifestDesk.offlineMessage')}
        </Text>
      </View>
    </View>
  );
}
