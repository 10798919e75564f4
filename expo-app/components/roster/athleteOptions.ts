import type { Athlete } from '@loadcall/shared/models/roster';
import type { TFunction } from 'i18next';
import type { Option } from '@/components/ui/option';
import { moveToFront } from '@/utils/arrays';
import { describeAthlete, getPersonName } from '@/utils/roster/athleteText';

/** The athletes of `preferredDelegation` come first. */
export function buildAthleteOptions(
  t: TFunction,
  athletes: Omit<Athlete, 'withdrawn'>[],
  preferredDelegation?: string | null,
): Option<string>[] {
  return moveToFront(athletes, ({ delegation }) => delegation === preferredDelegation).map((athlete) => ({
    value: athlete.id,
    label: getPersonName(t, athlete.name),
    description: describeAthlete(t, athlete),
  }));
}
