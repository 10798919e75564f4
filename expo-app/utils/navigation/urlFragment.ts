import { router } from 'expo-router';
import { Platform } from 'react-native';

export function clearUrlFragment(): void {
  // The router keeps the address bar's fragment for as long as the path stays the same.
  if (Platform.OS === 'web') history.replaceState(history.state, '', location.pathname + location.search);
  router.setParams({ '#': '' });
}
