import type { WeatherPoint, Wind } from '@loadcall/shared/models/weather';
import { getCompassPoint } from '@loadcall/shared/weather/conditions';
import {
  convertFromCelsius,
  convertFromMetersPerSecond,
  type WindUnit,
} from '@loadcall/shared/weather/units';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/useFormat';
import { useSettingsStore } from '@/store/settingsStore';
import { joinDetails } from '@/utils/text/bidi';

interface WeatherFormatter {
  windUnit: WindUnit;
  windUnitLabel: string;
  temperatureUnitLabel: string;
  /** Without the unit. */
  formatSpeedValue: (speedMs: number) => string;
  formatSpeed: (speedMs: number) => string;
  formatLimit: (windLimitMs: number) => string;
  formatDirection: (windFromDeg: number) => string;
  /** Without the unit. */
  formatTemperatureValue: (tempC: number) => string;
  formatTemperature: (tempC: number) => string;
  formatCloudCover: (cloudPct: number) => string;
  formatPrecipitation: (precipMm: number) => string;
  describeWind: (wind: Wind) => string;
  describeSky: (point: WeatherPoint) => string;
}

/** Formats weather in the units that the user has chosen. */
export function useWeatherFormat(): WeatherFormatter {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { windUnit, temperatureUnit } = useSettingsStore();
  const fractionDigitCount = windUnit === 'ms' ? 1 : 0;
  const formatQuantity = (value: string, unit: string): string => t('weather.quantity', { value, unit });

  const formatter: WeatherFormatter = {
    windUnit,
    windUnitLabel: t(`weather.units.${windUnit}`),
    temperatureUnitLabel: t(`weather.units.${temperatureUnit}`),
    formatSpeedValue: (speedMs) =>
      formatNumber(convertFromMetersPerSecond(speedMs, windUnit), {
        minimumFractionDigits: fractionDigitCount,
        maximumFractionDigits: fractionDigitCount,
      }),
    formatSpeed: (speedMs) => formatQuantity(formatter.formatSpeedValue(speedMs), formatter.windUnitLabel),
    formatLimit(windLimitMs) {
      const value = formatNumber(convertFromMetersPerSecond(windLimitMs, windUnit), {
        maximumFractionDigits: 1,
      });
      return t('weather.limitSpeed', { speed: formatQuantity(value, formatter.windUnitLabel) });
    },
    formatDirection: (degrees) =>
      t('weather.windFrom', {
        direction: t(`weather.compass.${getCompassPoint(degrees)}`),
        degrees: Math.round(degrees),
      }),
    // `|| 0` keeps -0.3 from showing as "-0".
    formatTemperatureValue: (tempC) =>
      formatNumber(Math.round(convertFromCelsius(tempC, temperatureUnit)) || 0),
    formatTemperature: (tempC) =>
      formatQuantity(formatter.formatTemperatureValue(tempC), formatter.temperatureUnitLabel),
    formatCloudCover: (cloudPct) => formatNumber(cloudPct / 100, { style: 'percent' }),
    formatPrecipitation: (precipMm) => formatQuantity(formatNumber(precipMm), t('weather.units.mm')),
    describeWind: ({ windMs, gustMs, windFromDeg }) =>
      joinDetails(
        t('weather.windSpeed', { speed: formatter.formatSpeed(windMs) }),
        gustMs !== null && t('weather.gustSpeed', { speed: formatter.formatSpeed(gustMs) }),
        formatter.formatDirection(windFromDeg),
      ),
    describeSky: ({ tempC, cloudPct, precipMm }) =>
      joinDetails(
        formatter.formatTemperature(tempC),
        t('weather.cloudAmount', { amount: formatter.formatCloudCover(cloudPct) }),
        precipMm !== null &&
          t('weather.precipitationAmount', { amount: formatter.formatPrecipitation(precipMm) }),
      ),
  };
  return formatter;
}
