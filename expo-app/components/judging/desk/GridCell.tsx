import { MAX_CELL_TEXT_LENGTH } from '@loadcall/shared/constants/scoring';
import type { Cell, Entrant, RoundAddress } from '@loadcall/shared/models/results';
import { getRoundKey } from '@loadcall/shared/scoring/rounds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MIN_INPUT_FONT_SIZE } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import type { ScoreDesk } from '@/hooks/results/useScoreDesk';
import { useLayout } from '@/hooks/useLayout';
import { useTextStyle } from '@/hooks/useTextStyle';
import { useColors } from '@/hooks/useTheme';
import { getCellKey } from '@/store/scoreDraftStore';
import { getRoundLabel } from '@/utils/results/labels';
import { getDeskCell } from './deskCell';

const ARROW_STEPS: Record<string, { rowStep: number; columnStep: number }> = {
  ArrowUp: { rowStep: -1, columnStep: 0 },
  ArrowDown: { rowStep: 1, columnStep: 0 },
  ArrowLeft: { rowStep: 0, columnStep: -1 },
  ArrowRight: { rowStep: 0, columnStep: 1 },
};

function moveSelection(desk: ScoreDesk, rowStep: number, columnStep: number): void {
  const { view, rounds, selection } = desk;
  const { entrants } = view.sheet;
  const entrant = entrants[entrants.findIndex(({ id }) => id === selection.entrantId) + rowStep];
  const round =
    rounds[rounds.findIndex((other) => getRoundKey(other) === getRoundKey(selection)) + columnStep];
  if (entrant && round) desk.selectCell(desk.getAddress(entrant.id, round));
}

/** The stored score is only the placeholder, so that typing replaces it as in a spreadsheet. */
function CellInput({
  desk,
  label,
  storedText,
}: {
  desk: ScoreDesk;
  label: string;
  storedText: string;
}): ReactElement {
  const colors = useColors();
  const { isRtl } = useLayout();
  const textStyle = useTextStyle({ size: MIN_INPUT_FONT_SIZE, weight: 'bold' });
  const isRefused = Boolean(desk.selectedDraft?.refusal);

  function handleKeyPress({ nativeEvent: { key } }: TextInputKeyPressEvent): void {
    const step = ARROW_STEPS[key];
    const movesCaret = step?.rowStep === 0 && desk.selectedDraft !== undefined;
    if (key === 'Escape') desk.discardValue();
    else if (step && !movesCaret)
      moveSelection(desk, step.rowStep, isRtl ? -step.columnStep : step.columnStep);
  }

  return (
    <TextInput
      autoFocus
      aria-label={label}
      aria-invalid={isRefused}
      autoComplete="off"
      inputMode={desk.view.sheet.discipline.preset === 'time' ? 'text' : 'decimal'}
      maxLength={MAX_CELL_TEXT_LENGTH}
      blurOnSubmit={false}
      placeholder={storedText}
      placeholderTextColor={colors.muted}
      value={desk.selectedDraft?.value ?? ''}
      onChangeText={desk.typeValue}
      onSubmitEditing={() => desk.submitValue()}
      onKeyPress={handleKeyPress}
      className={`min-h-11 w-full rounded-lg border-2 bg-page text-center text-foreground web:-outline-offset-2 ${isRefused ? 'border-danger' : 'border-accent'}`}
      style={textStyle}
    />
  );
}

interface GridCellProps {
  desk: ScoreDesk;
  entrant: Entrant;
  round: RoundAddress;
  cell: Cell;
}

export function GridCell({ desk, entrant, round, cell }: GridCellProps): ReactElement {
  const { t } = useTranslation();
  const { sheet, format } = desk.view;
  const address = desk.getAddress(entrant.id, round);
  const label = t('judging.cellLabel', { name: entrant.name, round: getRoundLabel(t, sheet, round) });
  if (getCellKey(address) === getCellKey(desk.selection))
    return <CellInput desk={desk} label={label} storedText={format.formatCell(cell)} />;

  const draft = desk.getDraft(address);
  const { text, tone, backgroundClass } = getDeskCell(cell, draft, format);
  return (
    <Touchable
      tabIndex={-1}
      label={[label, text, draft && t('judging.unsaved')].filter(Boolean).join(', ')}
      onPress={() => desk.selectCell(address)}
      className={`min-h-11 flex-row items-center justify-center gap-1 rounded-lg web:hover:bg-raised ${backgroundClass}`}
    >
      {draft && <Icon name={draft.refusal ? 'alert-circle' : 'cloud-offline'} size={12} tone={tone} />}
      <Text tone={tone} weight="medium" isTabular>
        {text}
      </Text>
    </Touchable>
  );
}
