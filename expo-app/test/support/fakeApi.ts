import type { ErrorCode } from '@loadcall/shared/errors/errorCode';
import { SERVER_TIME_HEADER } from '@loadcall/shared/protocol/headers';
import type { AxiosAdapter } from 'axios';

export interface FakeRequest {
  /** For example `GET /competitions/1/manifest`. */
  route: string;
  params: Record<string, unknown>;
  body: unknown;
}

/** By route, or `*` for any other: a body, an ErrorResponse, or a function of the request that returns one of them. */
export type FakeResponses = Record<string, unknown>;

export class ErrorResponse {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details?: object,
  ) {}
}

/** Answers the app's HTTP requests from `responses`, and any other route with 404. */
export class FakeApi {
  readonly requests: FakeRequest[] = [];
  isOffline = false;

  constructor(readonly responses: FakeResponses) {}

  listRequests(expectedRoute: string) {
    return this.requests.filter(({ route }) => route === expectedRoute);
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    if (this.isOffline) throw new Error('Network Error');
    this.requests.push(request);

    const entry = this.responses[request.route] ?? this.responses['*'] ?? new ErrorResponse(404, 'not_found');
    const result = typeof entry === 'function' ? await entry(request) : entry;
    const response = { config, statusText: '', headers: { [SERVER_TIME_HEADER]: String(Date.now()) } };
    if (!(result instanceof ErrorResponse)) return { ...response, status: 200, data: result };
    const { status, code, details } = result;
    return { ...response, status, data: { error: { code, message: code, details } } };
  };
}
