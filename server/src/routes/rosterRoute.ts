import type { Transaction } from '../database/database';
import { defineRoute, type Route, type RouteRequest } from '../http/route';
import { requireOrganiser, type StaffGrant } from '../managers/policies';
import { runRosterTransaction } from '../managers/roster/rosterChanges';

interface RosterWriteDefinition extends Pick<Route, 'method' | 'path' | 'status'> {
  handle: (transaction: Transaction, request: RouteRequest & StaffGrant) => Promise<unknown>;
}

/** A route for organisers, whose handler runs in a transaction that holds the roster's lock. */
export function defineRosterWrite({ handle, ...definition }: RosterWriteDefinition): Route {
  return defineRoute({
    ...definition,
    policy: requireOrganiser,
    handle: (request) =>
      runRosterTransaction(request.context.database, request.competition, (transaction) =>
        handle(transaction, request),
      ),
  });
}
