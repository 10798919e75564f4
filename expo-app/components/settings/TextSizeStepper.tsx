import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLayout } from '@/hooks/ui/useLayout';
import { MAX_TEXT_SCALE, useSettingsStore } from '@/store/settingsStore';

const TEXT_SCALES = [1, 1.15, 1.3, 1.6, 2, 2.5, MAX_TEXT_SCALE];

export function TextSizeStepper(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { textScale } = useLayout();
  const { fontScale: systemScale } = useWindowDimensions();
  const smallerScale =
    textScale > systemScale ? TEXT_SCALES.findLast((scale) => scale < textScale) : undefined;
  const largerScale = TEXT_SCALES.find((scale) => scale > textScale);
  return (
    <Field label={t('settings.textSize')}>
      <View className="flex-row items-center gap-3">
        <IconButton
          variant="secondary"
          icon="remove"
          label={t('settings.smallerText')}
          disabled={!smallerScale}
          onPress={() => useSettingsStore.setState({ textScale: smallerScale })}
        />
        <View className="flex-1 gap-1.5">
          <Text aria-live="polite" weight="bold" align="center" maxScale={2.5} isTabular>
            {formatNumber(textScale, { style: 'percent' })}
          </Text>
          <ProgressSegments
            value={TEXT_SCALES.filter((scale) => scale <= textScale).length}
            total={TEXT_SCALES.length}
          />
        </View>
        <IconButton
          variant="secondary"
          icon="add"
          label={t('settings.largerText')}
          disabled={!largerScale}
          onPress={() => useSettingsStore.setState({ textScale: largerScale })}
        />
      </View>
    </Field>
  );
}
