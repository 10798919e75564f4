import { DEFAULT_PASS_CATEGORY } from '@loadcall/shared/constants/access';
import type { TFunction } from 'i18next';
import { getClassLabel } from '@/utils/roster/athleteText';
import { joinDetails } from '@/utils/text/bidi';

/** `category` is the default one, or the holder's classes separated by commas. */
export function translatePassCategory(t: TFunction, category: string): string {
  if (category === DEFAULT_PASS_CATEGORY) return t('pass.athlete');
  return joinDetails(...category.split(', ').map((className) => getClassLabel(t, className.toLowerCase())));
}
