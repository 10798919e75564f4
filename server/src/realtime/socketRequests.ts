import type { ClientEvents } from '@loadcall/shared/protocol/events';
import type { ServerContext } from '../context';
import { describeError } from '../errorResponses';
import { ApiError } from '../errors';
import type { ClientSocket } from './socketServer';

const MAX_PENDING_REQUEST_COUNT = 250;

/** Handles one client event. Its result is the acknowledgement; an error becomes `{ok: false, error}`. */
export interface SocketRequestHandler {
  event: keyof ClientEvents;
  handle: (context: ServerContext, socket: ClientSocket, payload: unknown) => Promise<object>;
}

/** Runs a socket's tasks in order, so that a revocation cannot overtake a subscription in progress. */
export function enqueueTask<Result>(socket: ClientSocket, task: () => Promise<Result>): Promise<Result> {
  const result = socket.data.lastTask.then(task);
  socket.data.lastTask = result.catch(() => undefined);
  return result;
}

export async function serveSocketRequest(
  context: ServerContext,
  socket: ClientSocket,
  handler: SocketRequestHandler,
  args: unknown[],
): Promise<void> {
  let acknowledgement: object;
  socket.data.pendingRequestCount += 1;
  try {
    if (socket.data.pendingRequestCount > MAX_PENDING_REQUEST_COUNT) {
      throw new ApiError('rate_limited', `More than ${MAX_PENDING_REQUEST_COUNT} requests are pending`);
    }
    acknowledgement = await enqueueTask(socket, () => handler.handle(context, socket, args[0]));
  } catch (thrown) {
    acknowledgement = { ok: false, error: describeError(thrown, context.logger) };
  }
  socket.data.pendingRequestCount -= 1;
  const acknowledge = args.at(-1);
  if (typeof acknowledge === 'function') acknowledge(acknowledgement);
}
