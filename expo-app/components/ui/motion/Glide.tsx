import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { GLIDE_DURATION_MS, useValueChange, type GlideProps } from './motion';

/** Moves a row from its previous position when `index` changes. Reanimated skips it under reduced motion. */
export function Glide({ index, itemId, children }: GlideProps): ReactElement {
  const rowOffset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateY: `${rowOffset.get() * 100}%` as const }],
  }));
  useValueChange(itemId, index, (previousIndex) =>
    rowOffset.set(
      withSequence(
        withTiming(previousIndex - index, { duration: 0 }),
        withTiming(0, { duration: GLIDE_DURATION_MS }),
      ),
    ),
  );
  return <Animated.View style={style}>{children}</Animated.View>;
}
