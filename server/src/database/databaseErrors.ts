import pg from 'pg';
import { ApiError } from '../errors';

// SQLSTATE classes: connection, authorization, missing database, resources, object state, shutdown.
const UNAVAILABLE_STATE_PATTERN = /^(08|28|3D|53|55|57)/;
// Foreign key violation, unique violation, serialization failure, deadlock.
const CONFLICT_STATES = ['23503', '23505', '40001', '40P01'];
// Data exception (such as a NUL character in text) and exceeded size limit.
const INVALID_DATA_STATE_PATTERN = /^(22|54)/;

/** Maps a failure of pg to the API's error. A defect in the SQL itself is returned unchanged. */
export function translateDatabaseError(error: unknown): unknown {
  // Anything that is not an answer from PostgreSQL is a network error or a timeout.
  if (!(error instanceof pg.DatabaseError) || UNAVAILABLE_STATE_PATTERN.test(error.code ?? '')) {
    return new ApiError('unavailable', 'The database is unavailable');
  }
  if (CONFLICT_STATES.includes(error.code ?? '')) {
    return new ApiError('conflict', 'The request conflicts with stored data');
  }
  if (INVALID_DATA_STATE_PATTERN.test(error.code ?? '')) {
    return new ApiError('invalid_input', 'The request contains a value that cannot be stored');
  }
  return error;
}
