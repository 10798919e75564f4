import { PRESETS } from '@loadcall/shared/constants/scoring';
import { disciplineChangesSchema } from '@loadcall/shared/models/discipline';
import { areCutsValid, isMaxScoreValid, isTeamCountValid } from '@loadcall/shared/scoring/ruleChecks';
import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

const fieldsSchema = disciplineChangesSchema.required().extend({ preset: z.enum(PRESETS) });

export type DisciplineFormValues = z.output<typeof fieldsSchema>;
export type DisciplineControl = Control<DisciplineFormValues, unknown, DisciplineFormValues>;

export function createDisciplineFormSchema(
  t: TFunction,
): z.ZodType<DisciplineFormValues, DisciplineFormValues> {
  return fieldsSchema
    .refine(areCutsValid, { path: ['cuts', 0, 'afterRound'], error: t('errors.invalid_cuts') })
    .refine(isMaxScoreValid, { path: ['maxScore'], error: t('form.invalid') })
    .refine(isTeamCountValid, { path: ['countedMembers'], error: t('form.invalid') });
}
