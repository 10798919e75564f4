import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';

/** Points where the wind blows to, with north at the top. */
export function WindArrow({ windFromDeg }: { windFromDeg: number }): ReactElement {
  return (
    <View style={{ transform: [{ rotate: `${windFromDeg}deg` }] }}>
      <Icon name="arrow-down" size={16} tone="accent" />
    </View>
  );
}
