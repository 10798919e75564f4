import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressSegments } from './ProgressSegments';
import { Text } from './Text';

export function Steps({ labels, currentIndex }: { labels: string[]; currentIndex: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2 pb-1" aria-live="polite">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={2} variant="heading">
          {labels[currentIndex]}
        </Text>
        <Text variant="caption" tone="muted">
          {t('form.step', { number: currentIndex + 1, total: labels.length })}
        </Text>
      </View>
      <ProgressSegments value={currentIndex + 1} total={labels.length} />
    </View>
  );
}
