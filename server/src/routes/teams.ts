import { substitutionSchema, teamChangesSchema, teamInputSchema } from '@loadcall/shared/models/roster';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { defineRoute, type Route } from '../http/route';
import { getCachedJson } from '../http/serializedJson';
import { parseIdParam, requireOrganiser, requireSection } from '../managers/policies';
import { runRosterTransaction } from '../managers/roster/rosterChanges';
import { listTeams } from '../managers/roster/rosterQueries';
import { substituteMember, undoSubstitution } from '../managers/roster/substitutions';
import { createTeam, deleteTeam, updateTeam } from '../managers/roster/teams';

export const teamRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/teams',
    policy: requireSection('teams'),
    handle: ({ context, competition: { id } }) =>
      getCachedJson(context, `teams:${id}`, [buildTopic('teams', id)], () => listTeams(context.database, id)),
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/teams',
    policy: requireOrganiser,
    status: 201,
    handle: ({ context, competition, request }) =>
      runRosterTransaction(context.database, competition, (transaction) =>
        createTeam(transaction, competition, teamInputSchema.parse(request.body)),
      ),
  }),
  defineRoute({
    method: 'patch',
    path: '/competitions/:competitionId/teams/:teamId',
    policy: requireOrganiser,
    handle: ({ context, competition, params, request }) =>
      runRosterTransaction(context.database, competition, (transaction) =>
        updateTeam(
          transaction,
          competition,
          parseIdParam(params, 'teamId'),
          teamChangesSchema.parse(request.body),
        ),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/competitions/:competitionId/teams/:teamId',
    policy: requireOrganiser,
    handle: ({ context, competition, params }) =>
      runRosterTransaction(context.database, competition, (transaction) =>
        deleteTeam(transaction, competition, parseIdParam(params, 'teamId')),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/teams/:teamId/substitutions',
    policy: requireOrganiser,
    handle: ({ context, competition, params, request }) =>
      runRosterTransaction(context.database, competition, (transaction) =>
        substituteMember(
          transaction,
          competition,
          parseIdParam(params, 'teamId'),
          substitutionSchema.parse(request.body),
        ),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/competitions/:competitionId/teams/:teamId/substitutions/:athleteId',
    policy: requireOrganiser,
    handle: ({ context, competition, params }) =>
      runRosterTransaction(context.database, competition, (transaction) =>
        undoSubstitution(
          transaction,
          competition,
          parseIdParam(params, 'teamId'),
          parseIdParam(params, 'athleteId'),
        ),
      ),
  }),
];
