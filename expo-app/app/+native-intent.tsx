import type { NativeIntent } from 'expo-router';
import { resolveLaunchUrl } from '@/services/device/launch';

const SCHEME_PATTERN = /^loadcall:\/\/\/?(?=competitions\/)/;

export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path, initial }) => {
  // The router drops the fragment of a link with the app's own scheme, where an Unlock link has its code.
  const url = path.replace(SCHEME_PATTERN, '/');
  return initial ? resolveLaunchUrl(url) : url;
};
