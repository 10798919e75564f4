import {
  createWindLimitSchema,
  createWindReadingSchema,
  MAX_WIND_SPEED_MS,
  type Wind,
  type WindLimitInput,
} from '@loadcall/shared/models/weather';
import { convertFromMetersPerSecond, convertToMetersPerSecond } from '@loadcall/shared/weather/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormNumberField } from '@/components/ui/form/FormFields';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useUnsavedChangesGuard } from '@/hooks/navigation/useUnsavedChangesGuard';
import { useLayout } from '@/hooks/ui/useLayout';
import { useReadingCreation, useWindLimitUpdate } from '@/hooks/weather/useWeather';
import { useWeatherFormat } from '@/hooks/weather/useWeatherFormat';
import { showToast } from '@/store/toastStore';

/** Both forms hold speeds in the user's unit, and convert them to m/s when they are sent. */
export function WindForms({ windLimitMs }: WindLimitInput): ReactElement {
  const { t } = useTranslation();
  const { id: competitionId } = useCompetition();
  const { isLargeText } = useLayout();
  const { windUnit, windUnitLabel: unit } = useWeatherFormat();
  const toFieldSpeed = (speedMs: number): number =>
    Number(convertFromMetersPerSecond(speedMs, windUnit).toFixed(1));
  const toSpeedMs = (fieldSpeed: number): number => convertToMetersPerSecond(fieldSpeed, windUnit);
  const maxSpeed = Math.floor(toFieldSpeed(MAX_WIND_SPEED_MS));

  const readingForm = useZodForm(createWindReadingSchema(maxSpeed, t('weather.gustTooLow')), {
    gustMs: null,
  });
  const limitForm = useZodForm(createWindLimitSchema(maxSpeed), {
    windLimitMs: windLimitMs && toFieldSpeed(windLimitMs),
  });
  const readingMutation = useReadingCreation(competitionId);
  const limitMutation = useWindLimitUpdate(competitionId);
  const isReadingChanged = Object.keys(readingForm.formState.dirtyFields).length > 0;
  const isLimitChanged = limitForm.formState.isDirty;
  useUnsavedChangesGuard(isReadingChanged || isLimitChanged);

  function postReading({ windMs, gustMs, windFromDeg }: Wind): void {
    const wind = { windMs: toSpeedMs(windMs), gustMs: gustMs && toSpeedMs(gustMs), windFromDeg };
    readingMutation.mutate(wind, {
      onSuccess() {
        readingForm.reset();
        showToast({ tone: 'success', message: t('common.saved') });
      },
    });
  }

  function saveLimit(values: WindLimitInput): void {
    const input = { windLimitMs: values.windLimitMs && toSpeedMs(values.windLimitMs) };
    limitMutation.mutate(input, {
      onSuccess() {
        limitForm.reset(values);
        showToast({ tone: 'success', message: t('common.saved') });
      },
    });
  }

  const speedFieldProps = {
    control: readingForm.control,
    kind: 'decimal',
    className: isLargeText ? '' : 'flex-1',
  } as const;
  return (
    <>
      <Card className="gap-3">
        <SectionLabel label={t('weather.newReading')} />
        <View className={`gap-3 ${isLargeText ? '' : 'flex-row'}`}>
          <FormNumberField {...speedFieldProps} name="windMs" label={t('weather.windField', { unit })} />
          <FormNumberField {...speedFieldProps} name="gustMs" label={t('weather.gustField', { unit })} />
        </View>
        <FormNumberField
          control={readingForm.control}
          name="windFromDeg"
          label={t('weather.directionField')}
          placeholder="0–360"
        />
        <Button
          label={t('weather.postReading')}
          isLoading={readingMutation.isPending}
          onPress={readingForm.handleSubmit(postReading)}
        />
      </Card>
      <Card className="gap-3">
        <FormNumberField
          control={limitForm.control}
          name="windLimitMs"
          kind="decimal"
          label={t('weather.limitField', { unit })}
          hint={t('weather.limitHint')}
        />
        {isLimitChanged && (
          <Button
            label={t('common.save')}
            isLoading={limitMutation.isPending}
            onPress={limitForm.handleSubmit(saveLimit)}
          />
        )}
      </Card>
    </>
  );
}
