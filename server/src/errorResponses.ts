import type { ErrorBody } from '@loadcall/shared/errors/errorCode';
import { ZodError } from 'zod';
import { ApiError } from './errors';
import type { Logger } from './logger';

const MAX_REPORTED_ISSUE_COUNT = 10;

/** Express and its body parsers report a bad request as an error with a 4xx `status`. */
function isHttpClientError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500
  );
}

/** Describes any thrown value for the client. An unexpected one is logged and reported as `internal`. */
export function describeError(error: unknown, logger: Logger): ErrorBody['error'] {
  if (error instanceof ApiError) return { code: error.code, message: error.message, details: error.details };
  if (error instanceof ZodError) {
    const issues = error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    const message = issues.map((issue) => `${issue.path.join('.') || 'input'}: ${issue.message}`).join('; ');
    return { code: 'invalid_input', message };
  }
  if (isHttpClientError(error)) {
    if (error.status === 404) return { code: 'not_found', message: 'File not found' };
    return { code: error.status === 413 ? 'too_large' : 'invalid_input', message: error.message };
  }
  logger.error('Unexpected error', { stack: error instanceof Error ? error.stack : String(error) });
  return { code: 'internal', message: 'Internal server error' };
}
