import { getRoundKey } from '@loadcall/shared/scoring/rounds';
import type { StartListEntry } from '@loadcall/shared/scoring/startList';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { List } from '@/components/ui/List';
import { Tabs } from '@/components/ui/Tabs';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ScoreDesk } from '@/hooks/judging/useScoreDesk';
import { useLayout } from '@/hooks/ui/useLayout';
import { describeIdentity, getRoundLabel } from '@/utils/results/labels';
import { joinDetails } from '@/utils/text/bidi';
import { DeskAlerts } from './DeskAlerts';
import { getDeskCell } from './deskCell';
import { Keypad } from './Keypad';
import { useScrollToIndex } from './useScrollToIndex';

function JumperRow({
  desk,
  entry: { entrant, cell },
}: {
  desk: ScoreDesk;
  entry: StartListEntry;
}): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const address = desk.getAddress(entrant.id, desk.selection);
  const draft = desk.getDraft(address);
  const isSelected = entrant.id === desk.selection.entrantId;
  const { text, tone } = getDeskCell(cell, draft, desk.view.format);
  const details = joinDetails(describeIdentity(t, entrant), entrant.disqualified && t('results.marks.DSQ'));
  return (
    <Touchable
      aria-current={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={() => desk.selectCell(address)}
      className={`mb-2 min-h-14 gap-x-3 rounded-xl border px-4 py-2 ${isLargeText ? 'items-start' : 'flex-row items-center'} ${isSelected ? 'border-accent bg-accent-tint' : 'border-border bg-surface'}`}
    >
      <View className="max-w-full shrink grow">
        <Text weight="bold">{entrant.name}</Text>
        {details !== '' && (
          <Text variant="caption" tone="muted">
            {details}
          </Text>
        )}
      </View>
      {draft && <Chip label={t('judging.unsaved')} tone={draft.refusal ? 'danger' : 'warning'} />}
      <Text variant="title" tone={tone} isTabular>
        {text}
      </Text>
    </Touchable>
  );
}

/** One round at a time, in jump order, above a keypad. */
export function KeypadDesk({ desk }: { desk: ScoreDesk }): ReactElement {
  const { t } = useTranslation();
  const { view, rounds, entries, selection, selectedEntrant } = desk;
  const scrollProps = useScrollToIndex<StartListEntry>(
    entries.findIndex(({ entrant }) => entrant.id === selection.entrantId),
  );
  return (
    <>
      <View className="border-b border-border bg-surface">
        <Tabs
          label={t('results.rounds')}
          options={rounds.map((round) => ({
            value: getRoundKey(round),
            label: getRoundLabel(t, view.sheet, round),
          }))}
          value={getRoundKey(selection)}
          onChange={(key) =>
            desk.selectRound(rounds.find((round) => getRoundKey(round) === key) ?? selection)
          }
        />
      </View>
      <DeskAlerts desk={desk} />
      <View className="flex-1">
        <List
          {...scrollProps}
          data={entries}
          keyExtractor={({ entrant }) => entrant.id}
          renderItem={({ item }) => <JumperRow desk={desk} entry={item} />}
          hasGaps={false}
          width="narrow"
        />
      </View>
      {selectedEntrant && <Keypad desk={desk} entrant={selectedEntrant} />}
    </>
  );
}
