import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

function describeIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') return t('form.required');
  if (issue.code === 'invalid_type' && issue.expected === 'int') return t('form.wholeNumber');
  if (issue.code === 'invalid_type' && issue.expected === 'number') return t('form.number');
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('form.email');
  if (issue.code === 'too_small') {
    if (issue.origin === 'number') return t('form.minimum', { limit: issue.minimum });
    return issue.minimum === 1 ? t('form.required') : t('form.tooShort', { limit: issue.minimum });
  }
  if (issue.code === 'too_big') {
    return issue.origin === 'string'
      ? t('form.tooLong', { limit: issue.maximum })
      : t('form.maximum', { limit: issue.maximum });
  }
  return t('form.invalid');
}

/** A form that `schema` validates, with its messages in the user's language. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(t, issue) }),
  });
}
