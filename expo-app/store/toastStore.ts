import { create } from 'zustand';
import { generateId } from '@/utils/generateId';

export interface Toast {
  id: string;
  tone: 'success' | 'info' | 'warning' | 'danger';
  message: string;
  /** A toast replaces an earlier one with the same key, which defaults to `message`. */
  key?: string;
  action?: { label: string; onPress: () => void };
}

const MAX_TOAST_COUNT = 3;

export const useToastStore = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

function getToastKey({ key, message }: Omit<Toast, 'id'>): string {
  return key ?? message;
}

export function showToast(toast: Omit<Toast, 'id'>): void {
  const otherToasts = useToastStore
    .getState()
    .toasts.filter((other) => getToastKey(other) !== getToastKey(toast));
  useToastStore.setState({
    toasts: [...otherToasts, { ...toast, id: generateId() }].slice(-MAX_TOAST_COUNT),
  });
}

export function dismissToast(toastId: string): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter(({ id }) => id !== toastId) }));
}
