import type { ErrorCode, ErrorDetails } from '@loadcall/shared/errors/errorCode';

/** A refusal that is reported to the client, over HTTP or a socket. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

/** A problem that the operator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

/** Returns `value`, or throws `not_found` when a lookup found nothing. */
export function requireFound<Value>(value: Value | null | undefined, entityName: string): Value {
  if (value === null || value === undefined) throw new ApiError('not_found', `${entityName} not found`);
  return value;
}
