import type { EntryField } from '@loadcall/shared/constants/roster';
import type { Competition } from '@loadcall/shared/models/competition';
import type { EntryColumn, EntryImportSummary } from '@loadcall/shared/models/entryImport';
import { useState } from 'react';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { sendSheet, type SheetSource } from '@/services/sheets/sheetSource';
import { useRosterMutation } from './useRoster';

export interface ColumnChoices {
  columns: EntryColumn[];
  hasKnownHeadings: boolean;
  hasHeadings: boolean;
}

interface ImportRequest {
  sheet: SheetSource;
  choices: ColumnChoices;
}

export type EntryImportState =
  | { step: 'sheet'; sheet: SheetSource | null }
  | ({ step: 'columns' } & ImportRequest)
  | ({ step: 'preview'; summary: EntryImportSummary } & ImportRequest);

interface EntryImport {
  state: EntryImportState;
  setState: (state: EntryImportState) => void;
  /** Why the sheet could not be read. It stays on screen, because it tells how to save the file. */
  error: Error | null;
  isPending: boolean;
  /** After the preview, imports the sheet and calls `onImported`. */
  goToNextStep: (onImported: () => void) => void;
  goToPreviousStep: () => void;
}

/** Moves `field` to the column at `columnIndex`. Only classes may come from several columns. */
export function assignField(
  columns: EntryColumn[],
  columnIndex: number,
  field: EntryField | null,
): EntryColumn[] {
  return columns.map((column, index) => {
    if (index === columnIndex) return { ...column, field };
    return column.field === field && field !== 'class' ? { ...column, field: null } : column;
  });
}

/** Uses mutations throughout, so that no part of the sheet reaches the device's cache. */
export function useEntryImport(competition: Competition): EntryImport {
  const path = `/competitions/${competition.id}/entries/import`;
  const [state, storeState] = useState<EntryImportState>({ step: 'sheet', sheet: null });
  const [error, setError] = useState<Error | null>(null);

  function setState(nextState: EntryImportState): void {
    setError(null);
    storeState(nextState);
  }

  function sendImportRequest(
    { sheet, choices }: ImportRequest,
    preview: boolean,
  ): Promise<EntryImportSummary> {
    const columns = choices.columns.map(({ field }) => field ?? '').join(',');
    return sendSheet(path, sheet, { preview, columns, headings: choices.hasHeadings });
  }

  const parseMutation = useServerMutation({
    mutationFn: (sheet: SheetSource) => sendSheet<EntryImportSummary>(path, sheet, { preview: true }),
    onSuccess: ({ columns, hasKnownHeadings }, sheet) =>
      setState({ step: 'columns', sheet, choices: { columns, hasKnownHeadings, hasHeadings: true } }),
    onError: (requestError) => setError(requestError),
  });
  const previewMutation = useServerMutation({
    mutationFn: (request: ImportRequest) => sendImportRequest(request, true),
    onSuccess: (summary, request) => setState({ ...request, step: 'preview', summary }),
  });
  const importMutation = useRosterMutation(competition, {
    mutationFn: (request: ImportRequest) => sendImportRequest(request, false),
  });

  function goToNextStep(onImported: () => void): void {
    if (state.step === 'preview') importMutation.mutate(state, { onSuccess: onImported });
    else if (state.step === 'columns') previewMutation.mutate(state);
    else if (state.sheet) parseMutation.mutate(state.sheet);
  }

  function goToPreviousStep(): void {
    setState(
      state.step === 'preview' ? { ...state, step: 'columns' } : { step: 'sheet', sheet: state.sheet },
    );
  }

  const isPending = parseMutation.isPending || previewMutation.isPending || importMutation.isPending;
  return { state, setState, error, isPending, goToNextStep, goToPreviousStep };
}
