import { lazy, Suspense, type ReactElement } from 'react';
import type { ScannerProps } from './CameraScanner';
import { Viewfinder } from './Viewfinder';

const CameraScanner = lazy(() => import('./CameraScanner'));

/** Loads the camera and the QR reader on demand, which keeps them out of the web app's first load. */
export function QrScanner(props: ScannerProps): ReactElement {
  return (
    <Suspense fallback={<Viewfinder hint={props.hint} />}>
      <CameraScanner {...props} />
    </Suspense>
  );
}
