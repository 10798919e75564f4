import type { Load } from '@loadcall/shared/models/manifest';
import { useState } from 'react';

export type LoadFields = Pick<Load, 'aircraft' | 'callTime' | 'status' | 'slots'>;

interface Edits {
  fields: Partial<LoadFields>;
  /** The version on screen at the first edit. */
  version: number;
}

interface LoadDraft {
  /** The live load with the clerk's edits on top, so untouched fields follow other clerks' changes. */
  values: LoadFields;
  edits: Edits | null;
  hasConflict: boolean;
  editFields: (fields: Partial<LoadFields>) => void;
  discardEdits: () => void;
}

export function useLoadDraft(base: LoadFields & { version: number }): LoadDraft {
  const [edits, setEdits] = useState<Edits | null>(null);
  return {
    values: { ...base, ...edits?.fields },
    edits,
    hasConflict: edits !== null && edits.version !== base.version,
    editFields: (fields) =>
      setEdits((previous) => ({
        version: (previous ?? base).version,
        fields: { ...previous?.fields, ...fields },
      })),
    discardEdits: () => setEdits(null),
  };
}
