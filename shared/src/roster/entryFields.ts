import type { EntryField } from '../constants/roster';

export function hasNameField(fields: (EntryField | null)[]): boolean {
  return fields.includes('name') || fields.includes('lastName');
}
