import type { Credentials } from '@loadcall/shared/protocol/events';
import { ACCESS_TOKEN_HEADER } from '@loadcall/shared/protocol/headers';

interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

/** Calls the API as one user. The demo, the tests and the benchmarks all use it. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly credentials: Credentials = {},
  ) {}

  /** Sends a Blob or FormData as it is and any other body as JSON. Returns the response of any status. */
  async send<Body>(
    method: string,
    path: string,
    body?: unknown,
    extraHeaders: Record<string, string> = {},
  ): Promise<ApiResponse<Body>> {
    const { token, accessTokens } = this.credentials;
    const isRawBody = body === undefined || body instanceof Blob || body instanceof FormData;
    const response = await fetch(`${this.serverUrl}/api${path}`, {
      method,
      body: isRawBody ? body : JSON.stringify(body),
      headers: {
        ...(!isRawBody && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(accessTokens && { [ACCESS_TOKEN_HEADER]: accessTokens.join(',') }),
        ...extraHeaders,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const responseBody = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: responseBody as Body };
  }

  get<Body>(path: string): Promise<Body> {
    return this.sendOrThrow('GET', path);
  }

  post<Body>(path: string, body: unknown = {}): Promise<Body> {
    return this.sendOrThrow('POST', path, body);
  }

  put<Body>(path: string, body: unknown): Promise<Body> {
    return this.sendOrThrow('PUT', path, body);
  }

  patch<Body>(path: string, body: unknown): Promise<Body> {
    return this.sendOrThrow('PATCH', path, body);
  }

  delete<Body>(path: string, body?: unknown): Promise<Body> {
    return this.sendOrThrow('DELETE', path, body);
  }

  private async sendOrThrow<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const response = await this.send<Body>(method, path, body);
    if (response.status >= 400) {
      throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`);
    }
    return response.body;
  }
}
