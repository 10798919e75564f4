import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { animateElement } from './animateElement';
import { GLIDE_DURATION_MS, useValueChange, type GlideProps } from './motion';

export function Glide({ index, itemId, children }: GlideProps): ReactElement {
  const viewRef = useRef<View>(null);
  useValueChange(itemId, index, (previousIndex) => {
    const transform = [`translateY(${(previousIndex - index) * 100}%)`, 'none'];
    animateElement(viewRef.current, { transform }, { duration: GLIDE_DURATION_MS, easing: 'ease-in-out' });
  });
  return <View ref={viewRef}>{children}</View>;
}
