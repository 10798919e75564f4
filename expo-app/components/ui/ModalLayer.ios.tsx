import { useLayoutEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import type { ModalLayerProps } from './ModalLayer';

const FADE_IN = FadeIn.duration(150);

/**
 * Not a Modal: UIKit runs one presentation at a time, so a dialog that replaces another may not appear,
 * and one that closes together with its confirmation can stay and block every touch.
 * The overlay also covers system sheets, so close a dialog before printing, sharing or picking a file.
 */
export function ModalLayer({ children }: ModalLayerProps): ReactElement {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <Animated.View entering={FADE_IN} style={{ flex: 1 }}>
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}
