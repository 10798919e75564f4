import { GUEST_NAME } from '@loadcall/shared/access/maskedName';
import { ANONYMISED_NAME } from '@loadcall/shared/constants/roster';
import type { Athlete, TeamMember } from '@loadcall/shared/models/roster';
import { isStandardClass } from '@loadcall/shared/roster/classes';
import type { TFunction } from 'i18next';
import { joinDetails } from '@/utils/text/bidi';

/** Translates the two names that the server puts in place of a person's own. */
export function getPersonName(t: TFunction, name: string): string {
  if (name === ANONYMISED_NAME) return t('roster.anonymous');
  return name === GUEST_NAME ? t('manifest.guest') : name;
}

export function getClassLabel(t: TFunction, className: string): string {
  return isStandardClass(className)
    ? t(`roster.classNames.${className}`)
    : className.charAt(0).toUpperCase() + className.slice(1);
}

/** The bib, delegation and classes, as far as they are given. */
export function describeAthlete(
  t: TFunction,
  { bib, delegation, classes = [] }: Partial<Pick<Athlete, 'bib' | 'delegation' | 'classes'>>,
): string {
  return joinDetails(
    bib && t('manifest.bib', { bib }),
    delegation,
    ...classes.map((className) => getClassLabel(t, className)),
  );
}

/** Empty for a member who is in the team in every round. */
export function describeMemberRounds(t: TFunction, { firstRound, lastRound }: TeamMember): string {
  return joinDetails(
    firstRound > 1 && t('roster.fromRound', { round: firstRound }),
    lastRound !== null && t('roster.untilRound', { round: lastRound }),
  );
}
