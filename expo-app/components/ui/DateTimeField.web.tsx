import { parseTypedTime } from '@loadcall/shared/time/parseTypedTime';
import { useId, useState, type ChangeEvent, type ComponentProps, type ReactElement } from 'react';
import { useTextStyle } from '@/hooks/ui/useTextStyle';
import { useThemeName } from '@/hooks/ui/useTheme';
import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { Field, getInputClasses } from './Field';
import { MIN_INPUT_FONT_SIZE } from './TextField';

// The browser's input cannot wrap, and a larger date would not fit a 320-pixel screen.
const MAX_INPUT_SCALE = 1.9;
const HALF_HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0')).flatMap((hour) => [
  `${hour}:00`,
  `${hour}:30`,
]);

type InputProps = Omit<ComponentProps<'input'>, 'value' | 'onChange'> &
  Pick<DateTimeFieldProps, 'value' | 'onChange'>;

function DateInput({ onChange, ...props }: InputProps): ReactElement {
  return <input type="date" onChange={(event) => onChange(event.target.value)} {...props} />;
}

/** A browser's own time input follows the system's locale, and a page cannot make it 24-hour. */
function TimeInput({ value, onChange, ...props }: InputProps): ReactElement {
  const listId = useId();
  const [typedText, setTypedText] = useState('');

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setTypedText(target.value);
    onChange(parseTypedTime(target.value) ?? '');
  }

  return (
    <>
      <input
        inputMode="numeric"
        placeholder="--:--"
        list={listId}
        value={(parseTypedTime(typedText) ?? '') === value ? typedText : value}
        onChange={handleChange}
        onFocus={(event) => event.target.select()}
        onBlur={() => setTypedText(value || typedText)}
        {...props}
      />
      <datalist id={listId}>
        {HALF_HOURS.map((time) => (
          <option key={time} value={time} />
        ))}
      </datalist>
    </>
  );
}

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps): ReactElement {
  const Input = mode === 'date' ? DateInput : TimeInput;
  const { fontFamily, fontSize } = useTextStyle({
    size: MIN_INPUT_FONT_SIZE,
    weight: 'regular',
    maxScale: MAX_INPUT_SCALE,
  });
  const colorScheme = useThemeName();
  return (
    <Field {...fieldProps}>
      <Input
        aria-label={fieldProps.label}
        aria-invalid={Boolean(fieldProps.error)}
        value={value}
        onChange={onChange}
        className={`w-full min-w-0 text-foreground ${getInputClasses(fieldProps.error)}`}
        style={{ fontFamily, fontSize, colorScheme }}
      />
    </Field>
  );
}
