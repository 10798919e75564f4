import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { FLASH_DURATION_MS, FLASH_OPACITY, useValueChange, type FlashProps } from './motion';

/** Covers its parent, and flashes once when `value` changes. Reanimated skips it under reduced motion. */
export function Flash({ value, itemId }: FlashProps): ReactElement {
  const opacity = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useValueChange(itemId, value, () =>
    opacity.set(
      withSequence(
        withTiming(FLASH_OPACITY, { duration: 0 }),
        withTiming(0, { duration: FLASH_DURATION_MS }),
      ),
    ),
  );
  return (
    <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, style]}>
      <View className="flex-1 rounded-xl bg-accent" />
    </Animated.View>
  );
}
