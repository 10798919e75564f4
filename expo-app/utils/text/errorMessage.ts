import type { ParseKeys, TFunction } from 'i18next';
import { RequestError } from '@/services/api/requestError';

/** The user's text for a failed request. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (!(error instanceof RequestError)) return t('errors.internal');
  // The annotation makes an error code without a translation a type error.
  const key: ParseKeys = `errors.${error.code}`;
  return t(key as 'errors.internal', { replace: error.details });
}
