import {
  canOpenSection,
  findParticipation,
  findRole,
  getAudience,
  isEventOrganiser,
  isSectionClosed,
  type Audience,
  type Participation,
  type Viewer,
} from '@loadcall/shared/access/viewer';
import type { Role, Section } from '@loadcall/shared/constants/competition';
import type { Account } from '@loadcall/shared/models/account';
import type { Competition } from '@loadcall/shared/models/competition';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { idSchema } from '@loadcall/shared/models/fields';
import type { ServerContext } from '../context';
import { ApiError, requireFound } from '../errors';
import { getCompetition } from './competitions/competitions';
import { getEvent, hideUnlistedSports } from './competitions/events';

export interface PolicyRequest {
  context: ServerContext;
  viewer: Viewer;
  /** The parameters of a route's path or of a socket topic. */
  params: Record<string, unknown>;
}

/** Decides one route or socket topic. Throws an ApiError, or returns what the handler may rely on. */
export type Policy<Grant extends object> = (request: PolicyRequest) => Grant | Promise<Grant>;

export interface AccountGrant {
  account: Account;
}

export interface CompetitionGrant {
  competition: Competition;
  audience: Audience;
  role: Role | null;
  participation: Participation | null;
}

export interface StaffGrant extends CompetitionGrant, AccountGrant {
  role: Role;
}

export interface EventGrant {
  event: MultiSportEvent;
}

/** A malformed id is `not_found`, like an unknown one. */
export function parseIdParam(params: PolicyRequest['params'], name: string): string {
  return requireFound(idSchema.safeParse(params[name]).data, name);
}

function assertSectionOpen(competition: Competition, section: Section): void {
  if (isSectionClosed(section, competition.status)) {
    throw new ApiError('closed', `Section ${section} closed when the competition ended`);
  }
}

export function allowAnyone(): object {
  return {};
}

export function requireAccount({ viewer }: PolicyRequest): AccountGrant {
  if (!viewer.account) throw new ApiError('unauthenticated', 'A valid session token is required');
  return { account: viewer.account };
}

export function requireAdministrator(request: PolicyRequest): AccountGrant {
  const grant = requireAccount(request);
  if (!grant.account.isAdministrator) throw new ApiError('forbidden', 'An administrator account is required');
  return grant;
}

/** Anyone who knows the competition's id. */
export async function allowCompetitionViewer({
  context,
  viewer,
  params,
}: PolicyRequest): Promise<CompetitionGrant> {
  const competition = await getCompetition(context, parseIdParam(params, 'competitionId'));
  return {
    competition,
    audience: getAudience(viewer, competition.id),
    role: findRole(viewer, competition.id),
    participation: findParticipation(viewer, competition.id),
  };
}

/** Anyone for whom `section` is neither reserved nor closed. */
export function requireSection(section: Section): Policy<CompetitionGrant> {
  return async (request) => {
    const grant = await allowCompetitionViewer(request);
    if (!canOpenSection(request.viewer, grant.competition, section)) {
      throw new ApiError('reserved', `Section ${section} is reserved for participants`);
    }
    assertSectionOpen(grant.competition, section);
    return grant;
  };
}

export async function requireParticipantOrOrganiser(request: PolicyRequest): Promise<CompetitionGrant> {
  const grant = await allowCompetitionViewer(request);
  if (grant.audience === 'follower')
    throw new ApiError('reserved', 'An access token for this competition is required');
  return grant;
}

/** An organiser or a volunteer of the competition. */
export async function requireStaff(request: PolicyRequest): Promise<StaffGrant> {
  const { account } = requireAccount(request);
  const { role, ...grant } = await allowCompetitionViewer(request);
  if (!role) throw new ApiError('forbidden', 'A role in this competition is required');
  return { ...grant, role, account };
}

export async function requireOrganiser(request: PolicyRequest): Promise<StaffGrant> {
  const grant = await requireStaff(request);
  if (grant.role !== 'organiser') throw new ApiError('forbidden', 'The organiser role is required');
  return grant;
}

/** An organiser, while `section` is not closed. */
export function requireOrganiserWhileOpen(section: Section): Policy<StaffGrant> {
  return async (request) => {
    const grant = await requireOrganiser(request);
    assertSectionOpen(grant.competition, section);
    return grant;
  };
}

/** Administrators appoint a competition's organisers without holding a role in it. */
export async function requireOrganiserOrAdministrator(
  request: PolicyRequest,
): Promise<CompetitionGrant & AccountGrant> {
  const { account } = requireAccount(request);
  return account.isAdministrator
    ? { ...(await allowCompetitionViewer(request)), account }
    : requireOrganiser(request);
}

/** Anyone who knows the event's id. The granted event lacks the sports that are hidden from the viewer. */
export async function allowEventViewer({ context, viewer, params }: PolicyRequest): Promise<EventGrant> {
  return { event: hideUnlistedSports(await getEvent(context, parseIdParam(params, 'eventId')), viewer) };
}

export async function requireEventOrganiser(request: PolicyRequest): Promise<EventGrant & AccountGrant> {
  const { account } = requireAccount(request);
  const event = await getEvent(request.context, parseIdParam(request.params, 'eventId'));
  if (!isEventOrganiser(request.viewer, event.sportIds)) {
    throw new ApiError('forbidden', 'The organiser role in every sport of the event is required');
  }
  return { event, account };
}

export async function requireEventOrganiserOrAdministrator(
  request: PolicyRequest,
): Promise<EventGrant & AccountGrant> {
  const { account } = requireAccount(request);
  return account.isAdministrator
    ? { ...(await allowEventViewer(request)), account }
    : requireEventOrganiser(request);
}
