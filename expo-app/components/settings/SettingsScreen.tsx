import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountSection } from '@/components/access/AccountSection';
import { AlertSettings } from '@/components/alerts/AlertSettings';
import { Wordmark } from '@/components/navigation/Wordmark';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { UnitControls } from '@/components/weather/UnitControls';
import { useLayout } from '@/hooks/ui/useLayout';
import { THEMES, useSettingsStore } from '@/store/settingsStore';
import { LanguageSelect } from './LanguageSelect';
import { PrivacySection } from './PrivacySection';
import { TextSizeStepper } from './TextSizeStepper';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasSidePanel } = useLayout();
  const selectedTheme = useSettingsStore((settings) => settings.theme);
  const columnClasses = hasSidePanel ? 'flex-1 gap-3' : 'gap-3';
  return (
    <Screen title={t('navigation.settings')}>
      <View className={hasSidePanel ? 'flex-row gap-6' : 'gap-3'}>
        <View className={columnClasses}>
          <SectionLabel label={t('settings.display')} />
          <Card className="gap-4">
            <LanguageSelect />
            <Field label={t('settings.theme')}>
              <SegmentedControl
                label={t('settings.theme')}
                options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
                value={selectedTheme}
                onChange={(theme) => useSettingsStore.setState({ theme })}
              />
            </Field>
            <TextSizeStepper />
          </Card>
          <SectionLabel label={t('settings.units')} />
          <Card className="gap-4">
            <UnitControls />
          </Card>
          <AccountSection />
        </View>
        <View className={columnClasses}>
          <AlertSettings />
          <PrivacySection />
        </View>
      </View>
      <View className="items-center gap-1 py-6">
        <Wordmark />
        <Text variant="caption" tone="muted">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </Screen>
  );
}
