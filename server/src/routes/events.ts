import { eventChangesSchema, eventInputSchema } from '@loadcall/shared/models/event';
import { defineRoute, type Route } from '../http/route';
import { createEvent, updateEvent } from '../managers/eventSetup';
import {
  allowEventViewer,
  requireAdministrator,
  requireEventOrganiserOrAdministrator,
} from '../managers/policies';

export const eventRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/events/:eventId',
    policy: allowEventViewer,
    handle: ({ event }) => event,
  }),
  defineRoute({
    method: 'post',
    path: '/events',
    policy: requireAdministrator,
    status: 201,
    handle: ({ context, request }) => createEvent(context, eventInputSchema.parse(request.body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/events/:eventId',
    policy: requireEventOrganiserOrAdministrator,
    handle: ({ context, event, request }) =>
      updateEvent(context, event, eventChangesSchema.parse(request.body)),
  }),
];
