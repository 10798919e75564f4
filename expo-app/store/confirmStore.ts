import { create } from 'zustand';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmStore = create<{ request: ConfirmRequest | null }>(() => ({ request: null }));

export function resolveConfirmation(isConfirmed: boolean): void {
  const { request } = useConfirmStore.getState();
  useConfirmStore.setState({ request: null });
  request?.resolve(isConfirmed);
}

/** Shows a dialog and resolves with whether the user confirmed. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}
