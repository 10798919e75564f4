import type { SiteInfo } from '@loadcall/shared/models/site';
import { z } from 'zod';
import { defineRoute, type Route } from '../http/route';
import { allowAnyone } from '../managers/policies';
import { searchCatalog } from '../managers/competitions/search';

const searchQuerySchema = z.object({ q: z.string().trim().max(200).default('') });

export const siteRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/health',
    policy: allowAnyone,
    async handle({ context }) {
      context.cache.assertAvailable();
      await context.database.query('SELECT 1');
      return { ok: true };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/site',
    policy: allowAnyone,
    handle: ({ context }): SiteInfo => ({
      canSendMail: context.mailer !== null,
      publicUrl: context.settings.publicUrl,
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/viewer',
    policy: allowAnyone,
    handle: ({ viewer }) => viewer,
  }),
  defineRoute({
    method: 'get',
    path: '/search',
    policy: allowAnyone,
    handle: ({ context, request }) => searchCatalog(context, searchQuerySchema.parse(request.query).q),
  }),
];
