import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ className, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={className}>
      <TextField
        isLabelHidden
        role="searchbox"
        placeholder={props.label}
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
