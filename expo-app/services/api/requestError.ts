import type { ErrorCode, ErrorDetails } from '@loadcall/shared/errors/errorCode';

/** `offline` means that no answer from our server arrived. */
type RequestErrorCode = ErrorCode | 'offline';

const TRANSIENT_CODES: RequestErrorCode[] = ['offline', 'unavailable', 'internal', 'rate_limited'];

/** The only error that an HTTP or socket request rejects with. */
export class RequestError extends Error {
  readonly code: RequestErrorCode;
  readonly details: ErrorDetails;

  constructor(error: { code: RequestErrorCode; message: string; details?: ErrorDetails }) {
    super(error.message);
    this.code = error.code;
    this.details = error.details ?? {};
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

/** True when the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, ...TRANSIENT_CODES);
}
