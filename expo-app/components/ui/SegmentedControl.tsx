import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks/ui/useLayout';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`max-w-full rounded-xl border border-border bg-surface p-[3px] ${isLargeText ? '' : 'flex-row flex-wrap'}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 grow justify-center rounded-[9px] px-4 py-1 ${isSelected ? 'bg-raised' : 'bg-surface'}`}
          >
            <Text
              align="center"
              tone={isSelected ? 'foreground' : 'muted'}
              weight={isSelected ? 'bold' : 'medium'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
