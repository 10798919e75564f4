import { create } from 'zustand';
import { generateId } from '@/utils/generateId';

export interface Toast {
  id: string;
  tone: 'success' | 'info' | 'warning' | 'danger';
  message: string;
  action?: { label: string; onPress: () => void };
}

const MAX_TOAST_COUNT = 3;

export const useToastQueue = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function showToast(toast: Omit<Toast, 'id'>): void {
  const otherToasts = useToastQueue.getState().toasts.filter(({ message }) => message !== toast.message);
  useToastQueue.setState({
    toasts: [...otherToasts, { ...toast, id: generateId() }].slice(-MAX_TOAST_COUNT),
  });
}

export function dismissToast(toastId: string): void {
  useToastQueue.setState(({ toasts }) => ({ toasts: toasts.filter(({ id }) => id !== toastId) }));
}
