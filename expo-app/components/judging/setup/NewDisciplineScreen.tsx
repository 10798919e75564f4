import { PRESETS, type Preset } from '@loadcall/shared/constants/scoring';
import type { Discipline } from '@loadcall/shared/models/discipline';
import { getPresetRules } from '@loadcall/shared/scoring/presets';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/form/FormFields';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Screen } from '@/components/ui/Screen';
import { Select } from '@/components/ui/Select';
import { StepButtons } from '@/components/ui/StepButtons';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useDisciplineMutation } from '@/hooks/judging/useDisciplineMutation';
import { useUnsavedChangesGuard } from '@/hooks/navigation/useUnsavedChangesGuard';
import { api } from '@/services/api/httpClient';
import { getJudgingHref, getJudgingListHref } from '@/utils/results/links';
import { createDisciplineFormSchema, type DisciplineFormValues } from './disciplineForm';
import { RuleFields } from './RuleFields';

function getPresetValues(t: TFunction, preset: Preset): DisciplineFormValues {
  return { ...getPresetRules(preset), name: t(`judging.presets.${preset}`), sourceIds: [] };
}

export function NewDisciplineScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { control, formState, getValues, handleSubmit, reset } = useZodForm(
    createDisciplineFormSchema(t),
    getPresetValues(t, 'accuracy'),
  );
  const preset = useWatch({ control, name: 'preset' });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const { mutate, isPending } = useDisciplineMutation(
    (values: DisciplineFormValues) =>
      api.post<Discipline>(`/competitions/${competition.id}/disciplines`, values),
    (discipline) => {
      allowLeaving();
      router.replace(getJudgingHref(discipline));
    },
  );

  function selectPreset(newPreset: Preset): void {
    const name = getValues('name');
    const isNameTyped = name !== getPresetValues(t, preset).name;
    reset({ ...getPresetValues(t, newPreset), ...(isNameTyped && { name }) }, { keepDefaultValues: true });
  }

  return (
    <Screen
      title={t('judging.addDiscipline')}
      subtitle={competition.name}
      backHref={getJudgingListHref(competition.id)}
      width="narrow"
      footer={
        <StepButtons
          nextLabel={t('common.save')}
          isLoading={isPending}
          onNext={handleSubmit((values) => mutate(values))}
        />
      }
    >
      <Select
        label={t('judging.form.preset')}
        hint={t('judging.form.presetHint')}
        options={PRESETS.map((value) => ({ value, label: t(`judging.presets.${value}`) }))}
        value={preset}
        onChange={selectPreset}
      />
      <FormTextField control={control} name="name" label={t('common.name')} />
      <RuleFields control={control} />
    </Screen>
  );
}
