import { competitionChangesSchema, competitionInputSchema } from '@loadcall/shared/models/competition';
import { deletionSchema } from '@loadcall/shared/models/organise';
import { defineRoute, type Route } from '../http/route';
import {
  closeCompetition,
  createCompetition,
  updateCompetition,
} from '../managers/competitions/competitionSetup';
import { deleteCompetition } from '../managers/competitions/deletion';
import { allowCompetitionViewer, requireAdministrator, requireOrganiser } from '../managers/policies';

export const competitionRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId',
    policy: allowCompetitionViewer,
    handle: ({ competition }) => competition,
  }),
  defineRoute({
    method: 'post',
    path: '/competitions',
    policy: requireAdministrator,
    status: 201,
    handle: ({ context, account, request }) =>
      createCompetition(context, account, competitionInputSchema.parse(request.body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/competitions/:competitionId',
    policy: requireOrganiser,
    handle: ({ context, competition, request }) =>
      updateCompetition(context, competition.id, competitionChangesSchema.parse(request.body)),
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/close',
    policy: requireOrganiser,
    handle: ({ context, competition }) => closeCompetition(context, competition),
  }),
  defineRoute({
    method: 'delete',
    path: '/competitions/:competitionId',
    policy: requireOrganiser,
    handle: ({ context, competition, request }) =>
      deleteCompetition(context, competition, deletionSchema.parse(request.body).name),
  }),
];
