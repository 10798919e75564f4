import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

/** Unlike `useKeepAwake`, asks again in the foreground, because a browser releases the lock of a hidden tab. */
export function useScreenAwake(isActive: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isActive) return;
    // A browser refuses on an insecure origin and on low battery.
    const ignoreRefusal = (): void => undefined;
    activateKeepAwakeAsync(tag).catch(ignoreRefusal);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') activateKeepAwakeAsync(tag).catch(ignoreRefusal);
    });
    return () => {
      subscription.remove();
      deactivateKeepAwake(tag).catch(ignoreRefusal);
    };
  }, [isActive, tag]);
}
