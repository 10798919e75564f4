import type { Aircraft } from '@loadcall/shared/models/manifest';
import type { ReactElement, ReactNode } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { useAircraft } from '@/hooks/manifest/useDeskData';
import { NoAircraft } from './NoAircraft';

/** Renders `children` once the competition has at least one aircraft. */
export function FleetView({ children }: { children: (fleet: Aircraft[]) => ReactNode }): ReactElement {
  return (
    <QueryView
      query={useAircraft()}
      hasOfflineBanner={false}
      isEmpty={(fleet) => fleet.length === 0}
      empty={<NoAircraft />}
    >
      {children}
    </QueryView>
  );
}
