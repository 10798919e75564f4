import { areNamesMasked } from '@loadcall/shared/access/viewer';
import { holdInputSchema, resumeInputSchema, roundPlanSchema } from '@loadcall/shared/models/manifest';
import { defineRoute, type Route } from '../http/route';
import { getCachedJson } from '../http/serializedJson';
import { recordCheckIn } from '../managers/manifest/changes';
import { resumeJumping, setHold } from '../managers/manifest/holds';
import { listPendingRounds } from '../managers/manifest/pendingRounds';
import { createRoundLoads } from '../managers/manifest/rounds';
import { getManifest, listManifestTags } from '../managers/manifest/snapshot';
import { requireOrganiserWhileOpen, requireSection } from '../managers/policies';

export const manifestRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/manifest',
    policy: requireSection('manifest'),
    handle({ context, competition, audience }) {
      const { id } = competition;
      const isMasked = areNamesMasked(competition, audience);
      return getCachedJson(context, `manifest:${id}:${isMasked}`, listManifestTags(id), () =>
        getManifest(context, id, isMasked),
      );
    },
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/manifest/check-in',
    policy: requireOrganiserWhileOpen('manifest'),
    handle: ({ context, competition }) => recordCheckIn(context, competition.id),
  }),
  defineRoute({
    method: 'put',
    path: '/competitions/:competitionId/manifest/hold',
    policy: requireOrganiserWhileOpen('manifest'),
    handle: ({ context, competition, request }) =>
      setHold(context, competition, holdInputSchema.parse(request.body)),
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/manifest/resume',
    policy: requireOrganiserWhileOpen('manifest'),
    handle: ({ context, competition, request }) =>
      resumeJumping(context, competition, resumeInputSchema.parse(request.body)),
  }),
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/still-to-jump',
    policy: requireOrganiserWhileOpen('manifest'),
    handle: ({ context, competition }) => listPendingRounds(context, competition.id),
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/manifest/plan',
    policy: requireOrganiserWhileOpen('manifest'),
    status: 201,
    handle: ({ context, competition, request }) =>
      createRoundLoads(context, competition, roundPlanSchema.parse(request.body)),
  }),
];
