import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { TFunction } from 'i18next';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { confirmAction } from '@/store/confirmStore';

export function confirmDiscard(t: TFunction): Promise<boolean> {
  return confirmAction({
    title: t('form.discardTitle'),
    message: t('form.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('form.keepEditing'),
    isDestructive: true,
  });
}

/** Asks before the screen is left while `hasChanges`. Call `allowLeaving` before navigating after a save. */
export function useUnsavedChangesGuard(hasChanges: boolean): { allowLeaving: () => void } {
  const { t } = useTranslation();
  // A screen's own `dispatch` adds its key as `source`, for which a parent stack refuses the action.
  const navigation = useNavigationContainerRef();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!hasChanges) return undefined;
    isLeavingAllowedRef.current = false;
    if (Platform.OS !== 'web') return undefined;
    const preventUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [hasChanges]);

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }
  return { allowLeaving };
}
