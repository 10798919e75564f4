import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { useLanguageStore } from '@/store/languageStore';

/** React Native for Web resolves `start` and `end` styles from the nearest `dir` prop. */
export function DirectionView(props: ViewProps): ReactElement {
  const isRtl = useLanguageStore((state) => state.isRtl);
  const webProps = Platform.OS === 'web' && { dir: isRtl ? 'rtl' : 'ltr' };
  return <View {...webProps} {...props} />;
}
