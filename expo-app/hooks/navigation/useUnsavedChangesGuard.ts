import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { TFunction } from 'i18next';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { confirmAction } from '@/store/confirmStore';
import { guardBrowserNavigation } from '@/utils/navigation/browserNavigationGuard';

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

  const confirmLeaving = useCallback(async () => {
    isLeavingAllowedRef.current ||= await confirmDiscard(t);
    return isLeavingAllowedRef.current;
  }, [t]);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (await confirmLeaving()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!hasChanges) return undefined;
    isLeavingAllowedRef.current = false;
    if (Platform.OS !== 'web') return undefined;
    return guardBrowserNavigation(() => isLeavingAllowedRef.current, confirmLeaving);
  }, [hasChanges, confirmLeaving]);

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }
  return { allowLeaving };
}

/** Wraps a dialog's `onClose`, so that it asks first while `hasChanges`. */
export function useGuardedClose(hasChanges: boolean, onClose: () => void): () => Promise<void> {
  const { t } = useTranslation();
  return async () => {
    if (!hasChanges || (await confirmDiscard(t))) onClose();
  };
}
