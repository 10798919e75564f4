import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { localNotifier } from '@/services/alerts/localNotifier';

interface NotificationPermission {
  isPermissionMissing: boolean;
  requestPermission: () => Promise<boolean>;
}

export function useNotificationPermission(): NotificationPermission {
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  useEffect(() => {
    const readPermission = (): void => void localNotifier.hasPermission().then(setIsGranted);
    readPermission();
    // The user may return from the system's settings.
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, []);

  async function requestPermission(): Promise<boolean> {
    const isNowGranted = await localNotifier.requestPermission();
    setIsGranted(isNowGranted);
    return isNowGranted;
  }
  return { isPermissionMissing: isGranted === false, requestPermission };
}
