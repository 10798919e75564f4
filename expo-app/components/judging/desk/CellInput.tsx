import { MAX_CELL_TEXT_LENGTH } from '@loadcall/shared/constants/scoring';
import { getRoundKey } from '@loadcall/shared/scoring/rounds';
import type { ReactElement } from 'react';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';
import { MIN_INPUT_FONT_SIZE } from '@/components/ui/TextField';
import type { ScoreDesk } from '@/hooks/judging/useScoreDesk';
import { useLayout } from '@/hooks/ui/useLayout';
import { useTextStyle } from '@/hooks/ui/useTextStyle';
import { useColors } from '@/hooks/ui/useTheme';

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
export function CellInput({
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
