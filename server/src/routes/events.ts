import { eventChangesSchema, eventInputSchema } from '@loadcall/shared/models/event';
import { deletionSchema } from '@loadcall/shared/models/organise';
import { defineRoute, type Route } from '../http/route';
import { deleteEvent } from '../managers/competitions/deletion';
import { closeEvent, createEvent, updateEvent } from '../managers/competitions/eventSetup';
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
  defineRoute({
    method: 'post',
    path: '/events/:eventId/close',
    policy: requireEventOrganiserOrAdministrator,
    handle: ({ context, event }) => closeEvent(context, event.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/events/:eventId',
    policy: requireEventOrganiserOrAdministrator,
    handle: ({ context, event, request }) =>
      deleteEvent(context, event, deletionSchema.parse(request.body).name),
  }),
];
