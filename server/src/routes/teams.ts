import { teamInputSchema } from '@loadcall/shared/models/roster';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { defineRoute, type Route } from '../http/route';
import { getCachedJson } from '../http/serializedJson';
import { requireOrganiser, requireSection } from '../managers/policies';
import { runRosterTransaction } from '../managers/roster/rosterChanges';
import { listTeams } from '../managers/roster/rosterQueries';
import { createTeam } from '../managers/roster/teams';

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
];
