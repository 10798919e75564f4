import type { PersonalInvitation } from '../models/access';

/** Whether issuing codes for the whole competition includes this athlete. */
export function isCodeMissing({ status, withdrawn, canManage }: PersonalInvitation): boolean {
  return status === 'none' && !withdrawn && canManage;
}

/** Keeps the order of `invitations`. Athletes without a delegation have the key null. */
export function groupByDelegation<Item extends Pick<PersonalInvitation, 'delegation'>>(
  invitations: Item[],
): Map<string | null, Item[]> {
  const groups = new Map<string | null, Item[]>();
  for (const invitation of invitations) {
    const group = groups.get(invitation.delegation) ?? [];
    group.push(invitation);
    groups.set(invitation.delegation, group);
  }
  return groups;
}
