import type { Notice } from '@loadcall/shared/models/notice';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { create } from 'zustand';
import { markSeen, useReadStore } from '@/store/readStore';

/** Notices that are stored as seen, but keep their unread mark until the user leaves the list. */
const useNewOnScreenStore = create<{ keys: string[] }>(() => ({ keys: [] }));

function getSeenKey({ id, version }: Notice): string {
  return `${id}:${version}`;
}

function listUnseenKeys(notices: Notice[], seenKeys: string[]): string[] {
  const seenKeySet = new Set(seenKeys);
  return notices.map(getSeenKey).filter((key) => !seenKeySet.has(key));
}

export function useIsUnread(notice: Notice): boolean {
  const key = getSeenKey(notice);
  const isSeen = useReadStore(({ seenKeys }) => seenKeys.includes(key));
  const isNewOnScreen = useNewOnScreenStore(({ keys }) => keys.includes(key));
  return !isSeen || isNewOnScreen;
}

export function useUnreadCount(notices: Notice[] | undefined): number {
  const seenKeys = useReadStore((state) => state.seenKeys);
  const newKeys = useNewOnScreenStore((state) => state.keys);
  return useMemo(() => {
    const readKeys = seenKeys.filter((key) => !newKeys.includes(key));
    return listUnseenKeys(notices ?? [], readKeys).length;
  }, [notices, seenKeys, newKeys]);
}

/** For a screen that lists `notices`. Their unread marks clear when it loses focus. */
export function useMarkNoticesSeen(notices: Notice[] | undefined): void {
  useFocusEffect(
    useCallback(() => {
      const unseenKeys = listUnseenKeys(notices ?? [], useReadStore.getState().seenKeys);
      if (unseenKeys.length === 0) return;
      useNewOnScreenStore.setState(({ keys }) => ({ keys: [...keys, ...unseenKeys] }));
      markSeen(unseenKeys);
    }, [notices]),
  );
  useFocusEffect(useCallback(() => () => useNewOnScreenStore.setState({ keys: [] }), []));
}

export function markNoticeRead(notice: Notice): void {
  const noticeKey = getSeenKey(notice);
  markSeen([noticeKey]);
  useNewOnScreenStore.setState(({ keys }) => ({ keys: keys.filter((key) => key !== noticeKey) }));
}
