import { useEffect } from 'react';
import { requestAlertPermissionOnce } from '@/services/alerts/alerts';
import { useFollowStore } from '@/store/followStore';

/** Asks for the notification permission on the first follow or star, within that user gesture. */
export function usePermissionPrompt(): void {
  useEffect(
    () =>
      useFollowStore.subscribe(({ follows, starredIds }, previous) => {
        if (follows.length > previous.follows.length || starredIds.length > previous.starredIds.length) {
          requestAlertPermissionOnce();
        }
      }),
    [],
  );
}
