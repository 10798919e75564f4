import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks/ui/useLayout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, so that the label is part of the touch target. */
export function Switch({ label, hint, value, onChange, disabled }: SwitchProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`min-h-11 gap-3 rounded-lg py-1 ${isLargeText ? '' : 'flex-row items-center'}`}
    >
      <View className="shrink grow gap-0.5">
        <Text weight="medium">{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View
        className={`w-12 rounded-full border p-[3px] ${value ? 'items-end border-accent bg-accent' : 'items-start border-outline bg-raised'}`}
      >
        <View className={`h-5 w-5 rounded-full ${value ? 'bg-on-accent' : 'bg-muted'}`} />
      </View>
    </Touchable>
  );
}
