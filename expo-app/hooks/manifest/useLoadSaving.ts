import type { Load } from '@loadcall/shared/models/manifest';
import type { UseMutationResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { api } from '@/services/api/httpClient';
import { generateId } from '@/utils/generateId';
import type { LoadFields } from './useLoadDraft';

interface LoadSave {
  /** Undefined for a new load. */
  loadId: string | undefined;
  version: number;
  fields: Partial<LoadFields>;
}

interface LoadSavingCallbacks {
  /** Reports a new load that may stem from an earlier attempt, before the latest fields are saved over it. */
  onRecovered: (loadId: string) => void;
  onSaved: () => void;
}

/** Creates or updates a load. It is never queued. */
export function useLoadSaving({
  onRecovered,
  onSaved,
}: LoadSavingCallbacks): UseMutationResult<Load, Error, LoadSave> {
  const path = `/competitions/${useCompetition().id}`;
  const [clientId] = useState(generateId);
  const attemptedBodies = useRef(new Set<string>());

  function updateLoad({ loadId, version, fields }: LoadSave): Promise<Load> {
    return api.patch(`${path}/loads/${loadId}`, { ...fields, version });
  }

  // A repeated clientId returns the load as it was first stored, without the edits made since.
  async function createLoad(save: LoadSave): Promise<Load> {
    attemptedBodies.current.add(JSON.stringify(save.fields));
    const load = await api.post<Load>(`${path}/loads`, { ...save.fields, clientId });
    if (attemptedBodies.current.size === 1) return load;
    onRecovered(load.id);
    return updateLoad({ ...save, loadId: load.id });
  }

  return useServerMutation({
    mutationFn: (save: LoadSave) => (save.loadId ? updateLoad(save) : createLoad(save)),
    changedPaths: [`${path}/manifest`],
    onSuccess: onSaved,
  });
}
