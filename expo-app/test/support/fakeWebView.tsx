import { jest } from '@jest/globals';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const postMessage = jest.fn();

/** Replaces react-native-webview with a view that exposes its props and records the messages sent to it. */
export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ postMessage }));
  return <View {...props} />;
}
