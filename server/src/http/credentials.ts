import type { Credentials } from '@loadcall/shared/protocol/events';
import { ACCESS_TOKEN_HEADER, MAX_ACCESS_TOKEN_COUNT } from '@loadcall/shared/protocol/headers';
import type { Request } from 'express';
import { ApiError } from '../errors';

export function readCredentials(request: Request): Credentials {
  const token = request.get('authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  const accessTokens = request.get(ACCESS_TOKEN_HEADER)?.match(/[^,\s]+/g) ?? [];
  if (accessTokens.length > MAX_ACCESS_TOKEN_COUNT) {
    throw new ApiError('invalid_input', `X-Access-Token holds more than ${MAX_ACCESS_TOKEN_COUNT} tokens`);
  }
  return { token, accessTokens };
}
