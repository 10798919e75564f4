import type { FieldProps } from './Field';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM` by `mode`, or empty. */
  value: string;
  onChange: (value: string) => void;
}
