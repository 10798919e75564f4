import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';

export const MAX_ZOOM = 4;
const ZOOM_STEP_FACTOR = 1.5;

export function ZoomButtons({
  zoom,
  onChange,
}: {
  zoom: number;
  onChange: (zoom: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row rounded-xl border border-outline/50 bg-surface">
      <IconButton
        icon="remove"
        label={t('viewer.zoomOut')}
        disabled={zoom <= 1}
        onPress={() => onChange(Math.max(1, zoom / ZOOM_STEP_FACTOR))}
      />
      <IconButton
        icon="add"
        label={t('viewer.zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onChange(Math.min(MAX_ZOOM, zoom * ZOOM_STEP_FACTOR))}
      />
    </View>
  );
}
