import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { animateElement } from './animateElement';
import { FLASH_DURATION_MS, FLASH_OPACITY, useValueChange, type FlashProps } from './motion';

export function Flash({ value, itemId }: FlashProps): ReactElement {
  const viewRef = useRef<View>(null);
  useValueChange(itemId, value, () =>
    animateElement(viewRef.current, { opacity: [FLASH_OPACITY, 0] }, { duration: FLASH_DURATION_MS }),
  );
  return (
    <View ref={viewRef} className="pointer-events-none absolute inset-0 rounded-xl bg-accent opacity-0" />
  );
}
