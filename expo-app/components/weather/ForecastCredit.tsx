import type { Forecast } from '@loadcall/shared/models/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useClockValue } from '@/hooks/time/useClock';
import { useFormat } from '@/hooks/ui/useFormat';
import { joinDetails } from '@/utils/text/bidi';

/** The forecast's source and age. */
export function ForecastCredit({ forecast }: { forecast: Forecast | null }): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const age = useClockValue((nowMs) => forecast && formatAge(forecast.fetchedAt, nowMs));
  const url = forecast?.source.url;
  const text = (
    <Text variant="caption" tone="muted" className={url ? 'underline' : ''}>
      {forecast
        ? joinDetails(t('weather.source', { name: forecast.source.name }), age)
        : t('weather.noForecast')}
    </Text>
  );
  if (!url) return text;
  return (
    <Touchable role="link" className="min-h-11 justify-center" onPress={() => void Linking.openURL(url)}>
      {text}
    </Touchable>
  );
}
