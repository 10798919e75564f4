import type { StandingsRow } from '@loadcall/shared/models/results';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Flash } from '@/components/ui/motion/Flash';
import { Glide } from '@/components/ui/motion/Glide';
import { Touchable } from '@/components/ui/Touchable';
import { getEntrantHref } from '@/utils/results/links';
import type { StandingsView } from '@/utils/results/standingsView';

export interface ListedRowProps {
  view: StandingsView;
  row: StandingsRow;
  /** Names the selection on screen. Rows animate only within one selection. */
  selectionKey: string;
  index: number;
  isLast: boolean;
  isStarred: boolean;
}

interface StandingsRowFrameProps extends ListedRowProps {
  label: string;
  hasTopEdge: boolean;
  children: ReactNode;
}

/** One slice of the standings card: a link to the entrant that glides to a new rank and flashes on a score. */
export function StandingsRowFrame({
  view,
  row,
  selectionKey,
  index,
  isLast,
  isStarred,
  label,
  hasTopEdge,
  children,
}: StandingsRowFrameProps): ReactElement {
  const itemId = `${selectionKey} ${row.entrant.id}`;
  const edgeClasses = `${hasTopEdge ? 'rounded-t-xl' : ''} ${isLast ? 'rounded-b-xl border-b' : ''}`;
  return (
    <Glide index={index} itemId={itemId}>
      <Touchable
        href={getEntrantHref(view.sheet.discipline, row.entrant.id, view.className)}
        label={label}
        className={`overflow-hidden border-x border-t border-border bg-surface web:-outline-offset-2 web:hover:bg-raised/60 ${edgeClasses}`}
      >
        {isStarred && <View className="absolute inset-0 border-s-[3px] border-info bg-info-tint" />}
        {children}
        <Flash itemId={itemId} value={[...row.cells, ...row.entrant.jumpOffCells].join()} />
      </Touchable>
    </Glide>
  );
}
