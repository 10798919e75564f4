import { findCurrentLoad } from '@loadcall/shared/manifest/loadOrder';
import type { Competition } from '@loadcall/shared/models/competition';
import type { ReactElement } from 'react';
import { LoadLinkCard } from './LoadLinkCard';

export function CurrentLoadCard({ competition }: { competition: Competition }): ReactElement {
  return <LoadLinkCard competition={competition} selectLoad={findCurrentLoad} />;
}
