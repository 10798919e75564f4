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

export const useToastQueue = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

function getToastKey({ key, message }: Omit<Toast, 'id'>): string {
  return key ?? message;
}

export function showToast(toast: Omit<Toast, 'id'>): void {
  const otherToasts = useToastQueue
    .getState()
    .toasts.filter((other) => getToastKey(other) !== getToastKey(toast));
  useToastQueue.setState({
    toasts: [...otherToasts, { ...toast, id: generateId() }].slice(-MAX_TOAST_COUNT),
  });
}

export function dismissToast(toastId: string): void {
  useToastQueue.setState(({ toasts }) => ({ toasts: toasts.filter(({ id }) => id !== toastId) }));
}
