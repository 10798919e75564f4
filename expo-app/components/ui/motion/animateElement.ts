import type { View } from 'react-native';

/** Runs a Web Animations API animation on a View's element, unless the user prefers reduced motion. */
export function animateElement(
  view: View | null,
  keyframes: PropertyIndexedKeyframes,
  options: KeyframeAnimationOptions,
): Animation | undefined {
  if (!(view instanceof HTMLElement) || matchMedia('(prefers-reduced-motion: reduce)').matches)
    return undefined;
  return view.animate(keyframes, options);
}
