import { DEFAULT_PASS_CATEGORY } from '@loadcall/shared/constants/access';
import type { TFunction } from 'i18next';

export function translatePassCategory(t: TFunction, category: string): string {
  return category === DEFAULT_PASS_CATEGORY ? t('pass.athlete') : category;
}
