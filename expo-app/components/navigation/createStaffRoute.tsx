import { Suspense, use, type ComponentType, type ReactElement } from 'react';
import { Skeleton } from '@/components/ui/Skeleton';
import type * as staffScreens from './staffScreens';

type StaffScreenName = keyof typeof staffScreens;

let screensPromise: Promise<typeof staffScreens> | undefined;

/** One promise for all screens, so that only the first to be opened suspends. */
function loadStaffScreens(): Promise<typeof staffScreens> {
  screensPromise ??= Promise.resolve(import('./staffScreens'));
  return screensPromise;
}

function LoadedScreen({ name }: { name: StaffScreenName }): ReactElement {
  const Screen = use(loadStaffScreens())[name];
  return <Screen />;
}

/** A route whose code, with its form and validation libraries, a follower never downloads. */
export function createStaffRoute(name: StaffScreenName): ComponentType {
  return function StaffRoute(): ReactElement {
    return (
      <Suspense fallback={<Skeleton />}>
        <LoadedScreen name={name} />
      </Suspense>
    );
  };
}
