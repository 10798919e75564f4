import type { ReactElement } from 'react';
import { useTextStyle } from '@/hooks/useTextStyle';
import { useThemeName } from '@/hooks/useTheme';
import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { Field, getInputClasses } from './Field';
import { MIN_INPUT_FONT_SIZE } from './TextField';

// The browser's input cannot wrap, and a larger date would not fit a 320-pixel screen.
const MAX_INPUT_SCALE = 1.9;

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps): ReactElement {
  const { fontFamily, fontSize } = useTextStyle({
    size: MIN_INPUT_FONT_SIZE,
    weight: 'regular',
    maxScale: MAX_INPUT_SCALE,
  });
  const colorScheme = useThemeName();
  return (
    <Field {...fieldProps}>
      <input
        type={mode}
        aria-label={fieldProps.label}
        aria-invalid={Boolean(fieldProps.error)}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={`w-full min-w-0 text-foreground ${getInputClasses(fieldProps.error)}`}
        style={{ fontFamily, fontSize, colorScheme }}
      />
    </Field>
  );
}
