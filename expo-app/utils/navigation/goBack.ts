import { router, type Href } from 'expo-router';

/** Goes back, or to `fallbackHref` when the screen was opened by a deep link. */
export function goBack(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
