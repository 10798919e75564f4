import type { ReactElement } from 'react';
import { DialogFrame, type DialogFrameProps } from './DialogFrame';
import { DialogOverlays } from './Overlays';

interface DialogProps extends Omit<DialogFrameProps, 'overlay'> {
  isOpen?: boolean;
}

export function Dialog({ isOpen = true, ...props }: DialogProps): ReactElement | null {
  return isOpen ? <DialogFrame {...props} overlay={<DialogOverlays />} /> : null;
}
