import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { animateElement } from './animateElement';
import { PULSE_DURATION_MS, PULSE_MIN_OPACITY } from './motion';

export function Pulse({ children }: { children: ReactNode }): ReactElement {
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const animation = animateElement(
      viewRef.current,
      { opacity: [1, PULSE_MIN_OPACITY] },
      { duration: PULSE_DURATION_MS, direction: 'alternate', easing: 'ease-in-out', iterations: Infinity },
    );
    return () => animation?.cancel();
  }, []);
  return <View ref={viewRef}>{children}</View>;
}
