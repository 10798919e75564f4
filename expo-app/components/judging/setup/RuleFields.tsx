import { TIE_BREAKS, WINGSUIT_TASKS, type Preset } from '@loadcall/shared/constants/scoring';
import { isDerived } from '@loadcall/shared/scoring/presets';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '@/components/ui/FieldRow';
import {
  FormChoiceChips,
  FormMultiChoiceChips,
  FormNumberField,
  FormSwitch,
} from '@/components/ui/form/FormFields';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useDisciplines } from '@/hooks/results/useScoreSheet';
import { OrderedChoices, type OrderedChoicesProps } from '../OrderedChoices';
import { CutFields } from './CutFields';
import type { DisciplineControl } from './disciplineForm';

interface PresetFieldsProps {
  control: DisciplineControl;
  preset: Preset;
}

interface OrderFieldProps extends Omit<OrderedChoicesProps<string>, 'values' | 'onChange'> {
  control: DisciplineControl;
  name: 'tieBreaks' | 'taskOrder';
}

function OrderField({ control, name, ...props }: OrderFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <OrderedChoices
      hint={t('judging.form.orderHint')}
      error={fieldState.error?.message}
      values={field.value}
      onChange={field.onChange}
      {...props}
    />
  );
}

function SourceFields({ control, preset }: PresetFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { data: disciplines = [] } = useDisciplines(useCompetition());
  const options = disciplines
    .filter((source) => (preset === 'overall' ? source.preset !== 'overall' : source.preset === 'accuracy'))
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <FormMultiChoiceChips
        control={control}
        name="sourceIds"
        label={t('judging.form.sources')}
        hint={t('errors.invalid_sources')}
        options={options}
      />
      {preset === 'team-accuracy' && (
        <FieldRow>
          <FormNumberField control={control} name="teamSize" label={t('judging.form.teamSize')} />
          <FormNumberField control={control} name="countedMembers" label={t('judging.form.countedMembers')} />
        </FieldRow>
      )}
    </>
  );
}

function ScoreFields({ control, preset }: PresetFieldsProps): ReactElement {
  const { t } = useTranslation();
  const kindOptions = (['athlete', 'team'] as const).map((value) => ({
    value,
    label: t(`results.entrantKinds.${value}`),
  }));
  return (
    <>
      <FormChoiceChips
        control={control}
        name="entrantKind"
        label={t('judging.form.entrantKind')}
        options={kindOptions}
      />
      <FormNumberField
        control={control}
        name="rounds"
        label={preset === 'wingsuit' ? t('judging.form.roundsPerTask') : t('results.rounds')}
      />
      {preset !== 'placing' && (
        <FieldRow>
          {preset !== 'time' && (
            <FormNumberField
              control={control}
              name="maxScore"
              kind="decimal"
              label={t('judging.form.maxScore')}
            />
          )}
          <FormNumberField control={control} name="decimals" label={t('judging.form.decimals')} />
        </FieldRow>
      )}
      {preset === 'wingsuit' && (
        <OrderField
          control={control}
          name="taskOrder"
          label={t('judging.form.taskOrder')}
          options={WINGSUIT_TASKS.map((value) => ({ value, label: t(`judging.tasks.${value}`) }))}
        />
      )}
    </>
  );
}

export function RuleFields({ control }: { control: DisciplineControl }): ReactElement {
  const { t } = useTranslation();
  const preset = useWatch({ control, name: 'preset' });
  // An overall discipline has no entry list that could hold jump-off scores.
  const tieBreaks = TIE_BREAKS.filter((tieBreak) => preset !== 'overall' || tieBreak !== 'jump-off');
  return (
    <>
      {isDerived({ preset }) ? (
        <SourceFields control={control} preset={preset} />
      ) : (
        <ScoreFields control={control} preset={preset} />
      )}
      <OrderField
        control={control}
        name="tieBreaks"
        label={t('judging.form.tieBreaks')}
        options={tieBreaks.map((value) => ({ value, label: t(`results.tieBreaks.${value}`) }))}
      />
      <FormSwitch control={control} name="breaksAllTies" label={t('judging.form.breaksAllTies')} />
      <FormSwitch
        control={control}
        name="hasCombinedMedals"
        label={t('judging.form.hasCombinedMedals')}
        hint={t('judging.form.combinedMedalsHint')}
      />
      {!isDerived({ preset }) && <CutFields control={control} />}
    </>
  );
}
