import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';
import { ConfirmDialog } from './ConfirmDialog';
import { Toasts } from './Toasts';

const useDialogStack = create<{ dialogIds: string[] }>(() => ({ dialogIds: [] }));

/**
 * Hosts the toasts and the confirmation in the topmost dialog, or at the root when `dialogId` is omitted.
 * A dialog covers everything outside it.
 */
export function Overlays({ dialogId }: { dialogId?: string }): ReactElement | null {
  const isTopmost = useDialogStack(({ dialogIds }) => dialogIds.at(-1) === dialogId);
  if (!isTopmost) return null;
  return (
    <>
      <Toasts />
      <ConfirmDialog />
    </>
  );
}

export function DialogOverlays(): ReactElement {
  const dialogId = useId();
  useEffect(() => {
    useDialogStack.setState(({ dialogIds }) => ({ dialogIds: [...dialogIds, dialogId] }));
    return () =>
      useDialogStack.setState(({ dialogIds }) => ({ dialogIds: dialogIds.filter((id) => id !== dialogId) }));
  }, [dialogId]);
  return <Overlays dialogId={dialogId} />;
}
