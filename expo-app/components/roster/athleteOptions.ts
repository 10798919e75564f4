import type { Athlete } from '@loadcall/shared/models/roster';
import type { TFunction } from 'i18next';
import type { Option } from '@/components/ui/option';
import { describeAthlete, getAthleteName } from '@/utils/athleteText';

/** The athletes of `preferredDelegation` come first. */
export function buildAthleteOptions(
  t: TFunction,
  athletes: Omit<Athlete, 'withdrawn'>[],
  preferredDelegation?: string | null,
): Option<string>[] {
  return [
    ...athletes.filter(({ delegation }) => delegation === preferredDelegation),
    ...athletes.filter(({ delegation }) => delegation !== preferredDelegation),
  ].map((athlete) => ({
    value: athlete.id,
    label: getAthleteName(t, athlete),
    description: describeAthlete(t, athlete),
  }));
}
