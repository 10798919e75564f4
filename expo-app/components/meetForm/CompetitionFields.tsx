import {
  COMPETITION_KINDS,
  SECTIONS,
  SPORTS,
  type CompetitionKind,
} from '@loadcall/shared/constants/competition';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { FieldRow } from '@/components/ui/FieldRow';
import {
  FormMultiChoiceChips,
  FormNumberField,
  FormSelect,
  FormSwitch,
  FormTextField,
} from '@/components/ui/form/FormFields';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { SPORT_STYLES } from '@/constants/sports';
import type { CompetitionFormValues } from './competitionForm';

export function AboutFields({
  onKindChange,
}: {
  onKindChange?: (kind: CompetitionKind) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<CompetitionFormValues>();
  const { field: kindField } = useController({ control, name: 'kind' });
  const sportOptions = SPORTS.map((sport) => ({
    value: sport,
    label: t(`meetForm.sportNames.${sport}`),
    icon: SPORT_STYLES[sport].icon,
  }));
  const kindOptions = COMPETITION_KINDS.map((kind) => ({ value: kind, label: t(`meetForm.kinds.${kind}`) }));

  function selectKind(kind: CompetitionKind): void {
    kindField.onChange(kind);
    onKindChange?.(kind);
  }

  return (
    <>
      <FormTextField control={control} name="name" label={t('common.name')} autoCapitalize="words" />
      <FormSelect control={control} name="sport" label={t('meetForm.sport')} options={sportOptions} />
      <FormTextField
        control={control}
        name="discipline"
        label={t('meetForm.discipline')}
        hint={t('meetForm.disciplineHint')}
      />
      <Field label={t('meetForm.kind')}>
        <SegmentedControl
          label={t('meetForm.kind')}
          options={kindOptions}
          value={kindField.value}
          onChange={selectKind}
        />
      </Field>
    </>
  );
}

export function VenueFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<CompetitionFormValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="venueName"
        label={t('meetForm.venueName')}
        autoCapitalize="words"
      />
      <FieldRow>
        <FormNumberField control={control} name="lat" kind="signed" label={t('meetForm.latitude')} />
        <FormNumberField control={control} name="lon" kind="signed" label={t('meetForm.longitude')} />
      </FieldRow>
      <Text variant="caption" tone="muted">
        {t('meetForm.coordinatesHint')}
      </Text>
    </>
  );
}

export function AccessFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<CompetitionFormValues>();
  return (
    <>
      <FormSwitch
        control={control}
        name="listed"
        label={t('meetForm.listed')}
        hint={t('meetForm.listedHint')}
      />
      <FormMultiChoiceChips
        control={control}
        name="reservedSections"
        label={t('errors.reserved')}
        hint={t('meetForm.reservedHint')}
        options={SECTIONS.map((section) => ({ value: section, label: t(`sections.${section}`) }))}
      />
    </>
  );
}
