import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/constants/icons';
import { useLayout } from '@/hooks/ui/useLayout';
import { Field, getInputClasses, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerButtonProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerButton({
  valueText,
  placeholder,
  icon,
  disabled,
  onPress,
  ...fieldProps
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const text = valueText || (placeholder ?? t('common.choose'));
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${text}`}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={onPress}
        className={`flex-row items-center gap-2 ${getInputClasses(fieldProps.error)}`}
      >
        <Text tone={valueText ? 'foreground' : 'muted'} className="min-w-0 flex-1">
          {text}
        </Text>
        {!isLargeText && <Icon name={icon} size={18} tone="muted" />}
      </Touchable>
    </Field>
  );
}
