import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TEMPERATURE_UNITS, useSettingsStore, WIND_UNITS } from '@/store/settingsStore';

export function UnitControls(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  return (
    <>
      <Field label={t('weather.wind')}>
        <SegmentedControl
          label={t('weather.wind')}
          options={WIND_UNITS.map((unit) => ({ value: unit, label: t(`weather.units.${unit}`) }))}
          value={settings.windUnit}
          onChange={(windUnit) => useSettingsStore.setState({ windUnit })}
        />
      </Field>
      <Field label={t('weather.temperature')}>
        <SegmentedControl
          label={t('weather.temperature')}
          options={TEMPERATURE_UNITS.map((unit) => ({ value: unit, label: t(`weather.units.${unit}`) }))}
          value={settings.temperatureUnit}
          onChange={(temperatureUnit) => useSettingsStore.setState({ temperatureUnit })}
        />
      </Field>
    </>
  );
}
