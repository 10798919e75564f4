import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useTextStyle } from '@/hooks/ui/useTextStyle';
import { useColors, useThemeName } from '@/hooks/ui/useTheme';
import { useLanguageStore } from '@/store/languageStore';
import { Field, getInputClasses, type FieldProps } from './Field';

// Safari on iOS zooms the page when a smaller input gets the focus.
export const MIN_INPUT_FONT_SIZE = 16;

export interface TextFieldProps extends FieldProps, TextInputProps {
  variant?: TextVariant;
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  inputClassName = '',
  variant = 'body',
  style,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const themeName = useThemeName();
  const isRtl = useLanguageStore((state) => state.isRtl);
  const size = Math.max(MIN_INPUT_FONT_SIZE, TEXT_VARIANTS[variant].size);
  const { lineHeight, ...textStyle } = useTextStyle({ ...TEXT_VARIANTS[variant], size });
  const isAlignedByScript = props.multiline && Boolean(props.value);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} className={className}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={themeName}
        className={`w-full text-foreground ${getInputClasses(error)} ${inputClassName}`}
        style={[
          textStyle,
          props.multiline && { minHeight: 120, textAlignVertical: 'top' },
          !isAlignedByScript && { textAlign: isRtl ? 'right' : 'left' },
          style,
        ]}
        {...props}
      />
    </Field>
  );
}
