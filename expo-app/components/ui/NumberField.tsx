import { normalizeDigits } from '@loadcall/shared/text/normalize';
import { useState, type ReactElement } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

const KEYBOARD_TYPES = {
  integer: 'number-pad',
  decimal: 'decimal-pad',
  // The decimal keypad of iOS has no minus sign.
  signed: Platform.select<KeyboardTypeOptions>({
    ios: 'numbers-and-punctuation',
    android: 'numeric',
    default: 'default',
  }),
} as const;

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  /** Null while the field is empty, and NaN while its text is not a number. */
  value: number | null;
  onChange: (value: number | null) => void;
  kind?: keyof typeof KEYBOARD_TYPES;
}

function parseNumber(text: string): number | null {
  const normalizedText = normalizeDigits(text).trim().replace(/[,٫]/, '.').replace('−', '-');
  return normalizedText === '' ? null : Number(normalizedText);
}

export function NumberField({ value, onChange, kind = 'integer', ...props }: NumberFieldProps): ReactElement {
  const [typedText, setTypedText] = useState('');

  function handleChangeText(text: string): void {
    setTypedText(text);
    onChange(parseNumber(text));
  }

  // The typed text stays as long as it means `value`, so that "1." is not rewritten to "1".
  const text = Object.is(parseNumber(typedText), value) ? typedText : String(value ?? '');
  return (
    <TextField keyboardType={KEYBOARD_TYPES[kind]} value={text} onChangeText={handleChangeText} {...props} />
  );
}
