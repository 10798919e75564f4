import type { IconName } from '@/constants/icons';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** A second line in a Select's list. */
  description?: string;
}
