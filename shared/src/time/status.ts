export type Status = 'upcoming' | 'live' | 'ended';

export interface TimeRange {
  startsAt: string;
  endsAt: string;
}

export function getStatus({ startsAt, endsAt }: TimeRange, nowMs: number): Status {
  if (nowMs >= Date.parse(endsAt)) return 'ended';
  return nowMs >= Date.parse(startsAt) ? 'live' : 'upcoming';
}
