import { lazy, Suspense, type ReactElement } from 'react';
import { Skeleton } from '@/components/ui/Skeleton';
import type { GalleryProps } from './gallery';

// Two routes show a gallery, and the bundler would put a static import that they share in the first load.
const BrowserGallery = lazy(() => import('./BrowserGallery'));

export function ImageGallery(props: GalleryProps): ReactElement {
  return (
    <Suspense fallback={<Skeleton />}>
      <BrowserGallery {...props} />
    </Suspense>
  );
}
