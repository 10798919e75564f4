import type { ReactElement } from 'react';
import { DialogFrame, type DialogFrameProps } from './DialogFrame';
import { DialogOverlays } from './Overlays';

export function Dialog(props: Omit<DialogFrameProps, 'overlay'>): ReactElement {
  return <DialogFrame {...props} overlay={<DialogOverlays />} />;
}
