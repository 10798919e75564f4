import type { Entrant, RoundAddress } from '@loadcall/shared/models/results';
import { getCell } from '@loadcall/shared/scoring/cells';
import { getRoundKey } from '@loadcall/shared/scoring/rounds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ScoreDesk } from '@/hooks/judging/useScoreDesk';
import { describeIdentity } from '@/utils/results/labels';
import { joinDetails } from '@/utils/text/bidi';
import { CellInput } from './CellInput';
import { getDeskCell } from './deskCell';
import { GridCell, type CellSelector } from './GridCell';

export const NAME_WIDTH = 208;
export const COLUMN_CLASS_NAME = 'max-w-36 flex-1';

interface GridColumn {
  round: RoundAddress;
  roundLabel: string;
}

interface GridRowProps {
  desk: ScoreDesk;
  columns: GridColumn[];
  entrant: Entrant;
  index: number;
  onSelect: CellSelector;
}

export function GridRow({ desk, columns, entrant, index, onSelect }: GridRowProps): ReactElement {
  const { t } = useTranslation();
  const { selection, entries, view } = desk;
  const { id, name } = entrant;
  const isSelectedRow = id === selection.entrantId;

  function renderCell({ round, roundLabel }: GridColumn): ReactElement {
    const isSelectedColumn = getRoundKey(round) === getRoundKey(selection);
    // The selected round also shows who is cut or withdrawn.
    const impliedCell = isSelectedColumn && !round.isJumpOff ? entries[index]?.cell : null;
    const cell = getCell(entrant, round) ?? impliedCell ?? null;
    if (isSelectedRow && isSelectedColumn) {
      return (
        <CellInput
          desk={desk}
          label={t('judging.cellLabel', { name, round: roundLabel })}
          storedText={view.format.formatCell(cell)}
        />
      );
    }
    const draft = desk.getDraft(desk.getAddress(id, round));
    return (
      <GridCell
        {...round}
        {...getDeskCell(cell, draft, view.format)}
        entrantId={id}
        name={name}
        roundLabel={roundLabel}
        draft={draft}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View className="flex-row items-center gap-1 pb-1">
      <View style={{ width: NAME_WIDTH }}>
        <Text weight="bold" tone={isSelectedRow ? 'accent' : 'foreground'}>
          {name}
        </Text>
        <Text variant="small" tone="muted">
          {joinDetails(describeIdentity(t, entrant), entrant.disqualified && t('results.marks.DSQ'))}
        </Text>
      </View>
      {columns.map((column) => (
        <View key={getRoundKey(column.round)} className={COLUMN_CLASS_NAME}>
          {renderCell(column)}
        </View>
      ))}
    </View>
  );
}
