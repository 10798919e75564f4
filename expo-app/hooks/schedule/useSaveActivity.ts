import type { Activity, ActivityFields } from '@loadcall/shared/models/activity';
import type { UseMutationResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { api } from '@/services/api/httpClient';
import { hasErrorCode } from '@/services/api/requestError';
import { selectChangedFields } from '@/utils/changedFields';
import { generateId } from '@/utils/generateId';
import { useActivityEditing } from './useActivityEditing';

export type ActivityDraft = ActivityFields & Pick<Activity, 'sportId'>;

/** The start and end change together, so that a concurrent delay cannot move only one of them. */
function findChanges(base: ActivityFields, fields: ActivityFields): Partial<ActivityFields> {
  const changes = selectChangedFields(fields, base);
  const hasMoved = 'startsAt' in changes || 'endsAt' in changes;
  return hasMoved ? { ...changes, startsAt: fields.startsAt, endsAt: fields.endsAt } : changes;
}

/** Saves the fields that differ from `editedActivity` as it was first given, or else adds an activity. */
export function useSaveActivity(
  editedActivity: Activity | undefined,
  onSuccess: (activity: Activity) => void,
): UseMutationResult<Activity, Error, ActivityDraft> {
  const { getListPath, getActivityPath, changedPaths } = useActivityEditing();
  const [clientId] = useState(generateId);
  const [baseActivity] = useState(editedActivity);
  const versionRef = useRef(baseActivity?.version);

  async function addActivity({ sportId, ...fields }: ActivityDraft): Promise<Activity> {
    const activity = await api.post<Activity>(getListPath(sportId), { ...fields, clientId });
    // After a lost response the server returns the first attempt, which the user may have edited since.
    const changes = findChanges(activity, fields);
    return Object.keys(changes).length === 0 ? activity : api.patch(getActivityPath(activity), changes);
  }

  async function updateActivity(base: Activity, { sportId, ...fields }: ActivityDraft): Promise<Activity> {
    try {
      return await api.patch(getActivityPath(base), {
        ...findChanges(base, fields),
        version: versionRef.current,
      });
    } catch (error) {
      // The user is told of the conflict once. Saving again applies their changes on top of it.
      if (hasErrorCode(error, 'conflict')) versionRef.current = Number(error.details.version);
      throw error;
    }
  }

  return useServerMutation({
    mutationFn: (draft: ActivityDraft) =>
      baseActivity ? updateActivity(baseActivity, draft) : addActivity(draft),
    changedPaths,
    onSuccess,
  });
}
