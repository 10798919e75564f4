/** Request header with a participant's access tokens, separated by commas. */
export const ACCESS_TOKEN_HEADER = 'x-access-token';
export const MAX_ACCESS_TOKEN_COUNT = 50;

/** Response header with the server's clock in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';
