import { areNamesMasked } from '@loadcall/shared/access/viewer';
import {
  parseIdParam,
  requireOrganiser,
  requireSection,
  type CompetitionGrant,
  type PolicyRequest,
  type StaffGrant,
} from '../policies';

export interface ResultsGrant extends CompetitionGrant {
  isMasked: boolean;
}

export async function requireResultsViewer(request: PolicyRequest): Promise<ResultsGrant> {
  const grant = await requireSection('results')(request);
  return { ...grant, isMasked: areNamesMasked(grant.competition, grant.audience) };
}

/** The write itself looks `disciplineId` up among the competition's own disciplines. */
export async function requireDisciplineOrganiser(
  request: PolicyRequest,
): Promise<StaffGrant & { disciplineId: string }> {
  const grant = await requireOrganiser(request);
  return { ...grant, disciplineId: parseIdParam(request.params, 'disciplineId') };
}
