import { substitutionSchema, teamChangesSchema, teamInputSchema } from '@loadcall/shared/models/roster';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { defineRoute, type Route } from '../http/route';
import { getCachedJson } from '../http/serializedJson';
import { parseIdParam, requireSection } from '../managers/policies';
import { listTeams } from '../managers/roster/rosterQueries';
import { substituteMember, undoSubstitution } from '../managers/roster/substitutions';
import { createTeam, deleteTeam, updateTeam } from '../managers/roster/teams';
import { defineRosterWrite } from './rosterRoute';

export const teamRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/teams',
    policy: requireSection('teams'),
    handle: ({ context, competition: { id } }) =>
      getCachedJson(context, `teams:${id}`, [buildTopic('teams', id)], () => listTeams(context.database, id)),
  }),
  defineRosterWrite({
    method: 'post',
    path: '/competitions/:competitionId/teams',
    status: 201,
    handle: (transaction, { competition, request }) =>
      createTeam(transaction, competition, teamInputSchema.parse(request.body)),
  }),
  defineRosterWrite({
    method: 'patch',
    path: '/competitions/:competitionId/teams/:teamId',
    handle: (transaction, { competition, params, request }) =>
      updateTeam(
        transaction,
        competition,
        parseIdParam(params, 'teamId'),
        teamChangesSchema.parse(request.body),
      ),
  }),
  defineRosterWrite({
    method: 'delete',
    path: '/competitions/:competitionId/teams/:teamId',
    handle: (transaction, { competition, params }) =>
      deleteTeam(transaction, competition, parseIdParam(params, 'teamId')),
  }),
  defineRosterWrite({
    method: 'post',
    path: '/competitions/:competitionId/teams/:teamId/substitutions',
    handle: (transaction, { competition, params, request }) =>
      substituteMember(
        transaction,
        competition,
        parseIdParam(params, 'teamId'),
        substitutionSchema.parse(request.body),
      ),
  }),
  defineRosterWrite({
    method: 'delete',
    path: '/competitions/:competitionId/teams/:teamId/substitutions/:athleteId',
    handle: (transaction, { competition, params }) =>
      undoSubstitution(
        transaction,
        competition,
        parseIdParam(params, 'teamId'),
        parseIdParam(params, 'athleteId'),
      ),
  }),
];
