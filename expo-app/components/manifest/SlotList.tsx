import { groupSlotsByTeam } from '@loadcall/shared/manifest/slots';
import type { Slot } from '@loadcall/shared/models/manifest';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/ui/useLayout';
import { useFollowStore } from '@/store/followStore';
import { formatRound } from '@/utils/manifest/loadText';
import { getPersonName } from '@/utils/roster/athleteText';

/** A team or one jumper. */
export interface SlotSelection {
  kind: 'team' | 'jumper';
  /** The team's or the athlete's id. A guest has none. */
  id: string | undefined;
  name: string;
  slots: Slot[];
}

interface SlotListProps {
  slots: Slot[];
  renderAction: (selection: SlotSelection) => ReactNode;
}

// Rows are keyed by index, so that a recycled card reuses its views.
export function SlotList({ slots, renderAction }: SlotListProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const starredIds = useFollowStore((state) => state.starredIds);
  const rowClasses = isLargeText
    ? 'items-start border-t border-border py-2'
    : 'min-h-7 flex-row items-center';

  function renderSlot(slot: Slot, index: number): ReactElement {
    const name = getPersonName(t, slot.jumperName);
    const isStarred = starredIds.some((id) => id === slot.athleteId);
    return (
      <View key={index} className={rowClasses}>
        <View accessible className={isLargeText ? 'w-full' : 'flex-1 flex-row items-center gap-x-2'}>
          <Text variant="caption" tone="muted" isTabular className="min-w-5">
            {slot.position}
          </Text>
          <Text
            tone={isStarred ? 'info' : 'foreground'}
            weight={isStarred ? 'bold' : 'regular'}
            className={isLargeText ? '' : 'flex-1'}
          >
            {name}
          </Text>
          {slot.bib ? (
            <Text variant="caption" tone="muted" isTabular>
              {t('manifest.bib', { bib: slot.bib })}
            </Text>
          ) : null}
        </View>
        {renderAction({ kind: 'jumper', id: slot.athleteId, name, slots: [slot] })}
      </View>
    );
  }

  return (
    <View className="gap-1">
      {groupSlotsByTeam(slots).map((group, index) => (
        <View key={index}>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            {group.teamName ? (
              <View className="min-h-11 max-w-full flex-row items-center">
                <Text weight="bold" className="min-w-0 shrink">
                  {group.teamName}
                </Text>
                {renderAction({ kind: 'team', id: group.teamId, name: group.teamName, slots: group.slots })}
              </View>
            ) : null}
            <Text variant="caption" tone="muted" className="py-1">
              {formatRound(t, group)}
            </Text>
          </View>
          {group.slots.map(renderSlot)}
        </View>
      ))}
    </View>
  );
}
