import { matchesQuery } from '@loadcall/shared/text/normalize';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { ListCell } from './ListCell';
import type { Option } from './option';
import { SearchField } from './SearchField';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_SEARCHABLE_OPTION_COUNT = 9;
const MIN_VIRTUALIZED_OPTION_COUNT = 40;

interface OptionDialogProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionDialog<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionDialogProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(({ label, description }) => matchesQuery(searchText, [label, description]));

  function renderOption(option: Option<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(option.value)}
        className={`min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-2 ${isSelected ? 'bg-accent-tint' : 'bg-surface web:hover:bg-raised'}`}
      >
        {option.icon && <Icon name={option.icon} tone={isSelected ? 'accent' : 'muted'} />}
        <View className="flex-1">
          <Text weight={isSelected ? 'bold' : 'medium'} tone={isSelected ? 'accent' : 'foreground'}>
            {option.label}
          </Text>
          {option.description ? (
            <Text variant="caption" tone="muted">
              {option.description}
            </Text>
          ) : null}
        </View>
        {isSelected && <Icon name="checkmark" tone="accent" />}
      </Touchable>
    );
  }

  function renderAllMatches(): ReactElement[] {
    return matches.map((option) => <View key={String(option.value)}>{renderOption(option)}</View>);
  }

  if (options.length < MIN_SEARCHABLE_OPTION_COUNT) {
    return (
      <Dialog title={title} onClose={onClose}>
        <View role="radiogroup" aria-label={title}>
          {renderAllMatches()}
        </View>
      </Dialog>
    );
  }
  return (
    <Dialog title={title} onClose={onClose} isScrollable={false}>
      <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      {matches.length === 0 && (
        <Text tone="muted" align="center">
          {t('common.noMatches')}
        </Text>
      )}
      <View role="radiogroup" aria-label={title} className="flex-1">
        {options.length < MIN_VIRTUALIZED_OPTION_COUNT ? (
          <ScrollView keyboardShouldPersistTaps="handled">{renderAllMatches()}</ScrollView>
        ) : (
          <FlashList
            data={matches}
            CellRendererComponent={ListCell}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => renderOption(item)}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
          />
        )}
      </View>
    </Dialog>
  );
}
