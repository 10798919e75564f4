import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import type { Option } from './option';
import { Touchable } from './Touchable';

interface ToggleChipProps extends Pick<Option<unknown>, 'label' | 'icon'> {
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

function ToggleChip({ label, icon, isSelected, onPress, role = 'checkbox' }: ToggleChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full justify-center rounded-xl py-1"
    >
      <Chip
        label={label}
        icon={isSelected && role === 'checkbox' ? 'checkmark' : icon}
        tone={isSelected ? 'accent' : 'muted'}
        className="min-h-8 justify-center"
      />
    </Touchable>
  );
}

interface ChoiceChipsProps<Value> {
  /** Names the group for the screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="max-w-full flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <ToggleChip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface MultiChoiceChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChoiceChips<Value>({
  label,
  options,
  values,
  onChange,
}: MultiChoiceChipsProps<Value>): ReactElement {
  function toggleValue(value: Value): void {
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  }

  return (
    <View role="group" aria-label={label} className="max-w-full flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <ToggleChip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </View>
  );
}
