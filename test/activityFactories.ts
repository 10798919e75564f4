import { HOUR_MS } from '@loadcall/shared/constants/durations';
import type { Activity, ActivityInput } from '@loadcall/shared/models/activity';
import type { ApiClient } from '../dev/apiClient';

/** The request body of a one-hour activity. */
export function buildActivityInput({
  startsAt = '2027-05-14T07:00:00Z',
  ...fields
}: Partial<ActivityInput> = {}) {
  const endsAt = new Date(Date.parse(startsAt) + HOUR_MS).toISOString();
  return {
    type: 'briefing',
    title: 'Briefing',
    location: 'Hangar 1',
    provisional: false,
    startsAt,
    endsAt,
    ...fields,
  };
}

/** Adds an activity to the competition or event that a factory returned. */
export function createActivity(
  { organiser, path }: { organiser: ApiClient; path: string },
  fields: Partial<ActivityInput> = {},
) {
  return organiser.post<Activity>(`${path}/activities`, buildActivityInput(fields));
}
