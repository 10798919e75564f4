import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountSection } from '@/components/access/AccountSection';
import { AlertSettings } from '@/components/alerts/AlertSettings';
import { Wordmark } from '@/components/navigation/Wordmark';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import type { Option } from '@/components/ui/option';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import {
  TEMPERATURE_UNITS,
  THEMES,
  useSettingsStore,
  WIND_UNITS,
  type Settings,
} from '@/store/settingsStore';
import { LanguageSelect } from './LanguageSelect';
import { PrivacySection } from './PrivacySection';
import { TextSizeStepper } from './TextSizeStepper';

interface SettingChoiceProps<Name extends keyof Settings> {
  name: Name;
  label: string;
  options: Option<Settings[Name]>[];
}

function SettingChoice<Name extends keyof Settings>({
  name,
  label,
  options,
}: SettingChoiceProps<Name>): ReactElement {
  const selectedValue = useSettingsStore((settings) => settings[name]);
  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={selectedValue}
        onChange={(value) => useSettingsStore.setState({ [name]: value })}
      />
    </Field>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasSidePanel } = useLayout();
  const columnClasses = hasSidePanel ? 'flex-1 gap-3' : 'gap-3';
  return (
    <Screen title={t('navigation.settings')}>
      <View className={hasSidePanel ? 'flex-row gap-6' : 'gap-3'}>
        <View className={columnClasses}>
          <SectionLabel label={t('settings.display')} />
          <Card className="gap-4">
            <LanguageSelect />
            <SettingChoice
              name="theme"
              label={t('settings.theme')}
              options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            />
            <TextSizeStepper />
          </Card>
          <SectionLabel label={t('settings.units')} />
          <Card className="gap-4">
            <SettingChoice
              name="windUnit"
              label={t('settings.windSpeed')}
              options={WIND_UNITS.map((value) => ({ value, label: t(`settings.windUnits.${value}`) }))}
            />
            <SettingChoice
              name="temperatureUnit"
              label={t('settings.temperature')}
              options={TEMPERATURE_UNITS.map((value) => ({
                value,
                label: t(`settings.temperatureUnits.${value}`),
              }))}
            />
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
