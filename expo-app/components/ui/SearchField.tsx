import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayout } from '@/hooks/ui/useLayout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  className,
  label,
  placeholder = label,
  ...props
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  // A placeholder cannot wrap, so in large text the icon alone marks the field.
  const { isLargeText } = useLayout();
  return (
    <View className={className}>
      <TextField
        label={label}
        isLabelHidden
        role="searchbox"
        placeholder={isLargeText ? undefined : placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        style={{ paddingHorizontal: 44 }}
        {...props}
      />
      <View className="pointer-events-none absolute bottom-0 start-0 top-0 w-11 items-center justify-center">
        <Icon name="search-outline" tone="muted" />
      </View>
      {props.value !== '' && (
        <View className="absolute bottom-0 end-0.5 top-0 justify-center">
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}
