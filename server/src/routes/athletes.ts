import { athleteEntrySchema, athleteInputSchema } from '@loadcall/shared/models/roster';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { defineRoute, type Route } from '../http/route';
import { getCachedJson } from '../http/serializedJson';
import { requireOrganiser, requireSection } from '../managers/policies';
import { createAthlete, enterAthlete } from '../managers/roster/athletes';
import { runRosterTransaction } from '../managers/roster/rosterChanges';
import { listAthletes } from '../managers/roster/rosterQueries';

export const athleteRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/athletes',
    policy: requireSection('teams'),
    handle: ({ context, competition: { id } }) =>
      getCachedJson(context, `athletes:${id}`, [buildTopic('teams', id)], () =>
        listAthletes(context.database, id),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/athletes',
    policy: requireOrganiser,
    status: 201,
    handle: ({ context, competition, viewer, request }) => {
      const { athleteId } = athleteEntrySchema.parse(request.body);
      return runRosterTransaction(context.database, competition, (transaction) =>
        athleteId
          ? enterAthlete(transaction, competition, viewer, athleteId)
          : createAthlete(transaction, competition, athleteInputSchema.parse(request.body)),
      );
    },
  }),
];
