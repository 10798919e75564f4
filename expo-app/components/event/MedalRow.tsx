import { MEDAL_KINDS } from '@loadcall/shared/event/medals';
import type { MedalTableRow } from '@loadcall/shared/models/eventViews';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RankBadge } from '@/components/results/RankBadge';
import { Flash } from '@/components/ui/motion/Flash';
import { Glide } from '@/components/ui/motion/Glide';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useEvent } from '@/hooks/event/useEvent';
import { useLayout } from '@/hooks/ui/useLayout';
import { joinLabelParts } from '@/utils/text/accessibilityLabel';
import { describeMedalCounts, MedalDisc, MedalFigures } from './MedalFigures';

const MEDAL_CELL_WIDTH = 38;
const TOTAL_CELL_WIDTH = 56;
const WIDE_CELL_WIDTH = 88;
const MIN_TOTAL_COLUMN_CONTENT_WIDTH = 370;

/** A narrow screen needs the width of the total column for the delegation's name. */
function useHasTotalColumn(): boolean {
  const { contentWidth, isLargeText } = useLayout();
  return !isLargeText && contentWidth >= MIN_TOTAL_COLUMN_CONTENT_WIDTH;
}

function CountCell({
  width = MEDAL_CELL_WIDTH,
  children,
}: {
  width?: number;
  children: ReactNode;
}): ReactElement {
  const { hasSidePanel } = useLayout();
  return (
    <View className="items-center gap-1" style={{ width: hasSidePanel ? WIDE_CELL_WIDTH : width }}>
      {children}
    </View>
  );
}

export function MedalTableHeader(): ReactElement {
  const { t } = useTranslation();
  const { hasSidePanel, isLargeText } = useLayout();
  const hasTotalColumn = useHasTotalColumn();
  return (
    <View
      aria-hidden
      className="flex-row items-center rounded-t-xl border border-border bg-surface py-2 pe-2 ps-4"
    >
      <Text variant="label" tone="muted" className="min-w-0 flex-1">
        {t('medals.delegation')}
      </Text>
      {!isLargeText &&
        MEDAL_KINDS.map((kind) => (
          <CountCell key={kind}>
            <MedalDisc kind={kind} />
            {hasSidePanel && (
              <Text variant="small" tone="muted" align="center">
                {t(`medals.${kind}`)}
              </Text>
            )}
          </CountCell>
        ))}
      {hasTotalColumn && (
        <CountCell width={TOTAL_CELL_WIDTH}>
          <Text variant="small" weight="bold" tone="muted" align="center">
            {t('results.total')}
          </Text>
        </CountCell>
      )}
    </View>
  );
}

interface MedalRowProps {
  row: MedalTableRow;
  index: number;
  isLast: boolean;
  /** The delegation of a pass on this device. */
  isOwn: boolean;
}

export function MedalRow({ row, index, isLast, isOwn }: MedalRowProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const hasTotalColumn = useHasTotalColumn();
  const event = useEvent();
  const { delegation, rank, total } = row;
  const countsText = describeMedalCounts(t, row);
  return (
    <Glide index={index} itemId={delegation}>
      <Touchable
        href={`/events/${event.id}/delegations/${encodeURIComponent(delegation)}`}
        label={joinLabelParts([delegation, rank && t('medals.rank', { rank }), countsText])}
        className={`gap-2 overflow-hidden border-x border-b border-border bg-surface py-2.5 pe-2 ps-3 web:-outline-offset-2 web:hover:bg-raised/60 ${isLast ? 'rounded-b-xl' : ''}`}
      >
        {isOwn && <View className="absolute inset-0 border-s-[3px] border-info bg-info-tint" />}
        <View className="flex-row items-center">
          <RankBadge rank={rank} hasMedalColor={false} />
          <Text weight="bold" className="min-w-0 flex-1 px-2">
            {delegation}
          </Text>
          {!isLargeText &&
            MEDAL_KINDS.map((kind) => (
              <CountCell key={kind}>
                <Text
                  tone={row[kind] > 0 ? 'foreground' : 'muted'}
                  weight={row[kind] > 0 ? 'bold' : 'regular'}
                  isTabular
                >
                  {row[kind]}
                </Text>
              </CountCell>
            ))}
          {hasTotalColumn && (
            <CountCell width={TOTAL_CELL_WIDTH}>
              <Text variant="number" size={18} tone={total > 0 ? 'foreground' : 'muted'}>
                {total}
              </Text>
            </CountCell>
          )}
        </View>
        {isLargeText && total > 0 && <MedalFigures counts={row} />}
        <Flash itemId={delegation} value={countsText} />
      </Touchable>
    </Glide>
  );
}
