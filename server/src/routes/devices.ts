import { deviceSchema } from '@loadcall/shared/models/push';
import { defineRoute, type Route } from '../http/route';
import { registerDevice } from '../managers/alerts/devices';
import { allowAnyone } from '../managers/policies';

export const deviceRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/devices',
    policy: allowAnyone,
    handle: ({ context, request }) =>
      registerDevice(context, deviceSchema.parse(request.body), request.ip ?? ''),
  }),
];
