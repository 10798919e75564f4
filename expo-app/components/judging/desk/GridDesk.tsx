import type { Entrant } from '@loadcall/shared/models/results';
import { getRoundKey } from '@loadcall/shared/scoring/rounds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import type { ScoreDesk } from '@/hooks/judging/useScoreDesk';
import { getRoundLabel } from '@/utils/results/labels';
import { DeskAlerts } from './DeskAlerts';
import { EntrantMenu } from './EntrantMenu';
import type { CellSelector } from './GridCell';
import { COLUMN_CLASS_NAME, GridRow, NAME_WIDTH } from './GridRow';
import { useScrollToIndex } from './useScrollToIndex';

const TOOLBAR_MARKS = ['RJ', 'DNS', 'DNF'] as const;
const MIN_COLUMN_WIDTH = 52;
const PAGE_PADDING = 24;

export function getMinGridWidth(roundCount: number): number {
  return NAME_WIDTH + roundCount * MIN_COLUMN_WIDTH + 2 * PAGE_PADDING;
}

function GridToolbar({ desk, entrant }: { desk: ScoreDesk; entrant: Entrant }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-2 px-6 pt-4">
      <Text variant="caption" tone="muted" className="min-w-48 flex-1">
        {t('judging.gridHint')}
      </Text>
      {TOOLBAR_MARKS.map((mark) => (
        <Button
          key={mark}
          variant="secondary"
          label={t(`results.marks.${mark}`)}
          onPress={() => desk.enterValue(mark)}
        />
      ))}
      <EntrantMenu desk={desk} entrant={entrant} />
    </View>
  );
}

/** Every round of every entrant, for a keyboard. */
export function GridDesk({ desk }: { desk: ScoreDesk }): ReactElement {
  const { t } = useTranslation();
  const { view, rounds, selection, selectedEntrant } = desk;
  const { entrants } = view.sheet;
  const columns = rounds.map((round) => ({ round, roundLabel: getRoundLabel(t, view.sheet, round) }));
  const selectCell = useLatestCallback<CellSelector>((entrantId, round) =>
    desk.selectCell(desk.getAddress(entrantId, round)),
  );
  const scrollProps = useScrollToIndex<Entrant>(entrants.findIndex(({ id }) => id === selection.entrantId));
  return (
    <>
      {selectedEntrant && <GridToolbar desk={desk} entrant={selectedEntrant} />}
      <View className="px-3">
        <DeskAlerts desk={desk} />
      </View>
      <View aria-hidden className="flex-row items-end gap-1 px-6 pb-2 pt-4">
        <Text variant="label" tone="muted" style={{ width: NAME_WIDTH }}>
          {t(`results.entrantKinds.${view.sheet.discipline.entrantKind}`)}
        </Text>
        {rounds.map((round) => (
          <Text
            key={getRoundKey(round)}
            variant="label"
            tone={getRoundKey(round) === getRoundKey(selection) ? 'accent' : 'muted'}
            align="center"
            className={COLUMN_CLASS_NAME}
          >
            {getRoundLabel(t, view.sheet, round, 'short')}
          </Text>
        ))}
      </View>
      <View className="flex-1">
        <List
          {...scrollProps}
          data={entrants}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <GridRow desk={desk} columns={columns} onSelect={selectCell} entrant={item} index={index} />
          )}
          hasGaps={false}
          contentContainerStyle={{ paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING }}
        />
      </View>
    </>
  );
}
