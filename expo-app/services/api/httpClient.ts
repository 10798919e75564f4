import type { ErrorBody } from '@loadcall/shared/errors/errorCode';
import { ACCESS_TOKEN_HEADER, SERVER_TIME_HEADER } from '@loadcall/shared/protocol/headers';
import axios, { type AxiosRequestConfig } from 'axios';
import { recordServerTime } from '@/store/clockStore';
import { useConnectionStore } from '@/store/connectionStore';
import { getCredentials, useCredentialsStore } from '@/store/credentialsStore';
import { RequestError } from './requestError';

const REQUEST_TIMEOUT_MS = 12_000;

const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS, validateStatus: null });
let serverUrl = '';

/** XHR is the default because it is the adapter that uploads a phone's files and reports progress. */
export function configureApi(url: string, adapter: AxiosRequestConfig['adapter'] = 'xhr'): void {
  serverUrl = url;
  httpClient.defaults.baseURL = `${url}/api`;
  httpClient.defaults.adapter = adapter;
}

export function getServerUrl(): string {
  return serverUrl;
}

export function getAuthHeaders(): Record<string, string> {
  const { token, accessTokens = [] } = getCredentials();
  return {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(accessTokens.length > 0 && { [ACCESS_TOKEN_HEADER]: accessTokens.join(',') }),
  };
}

/** Sends a request with the device's credentials. `config.url` is relative to `/api`. */
export async function sendRequest<Data>(config: AxiosRequestConfig): Promise<Data> {
  const headers: AxiosRequestConfig['headers'] = { ...getAuthHeaders(), ...config.headers };
  const sentAtMs = Date.now();
  const response = await httpClient.request<unknown>({ ...config, headers }).catch(() => null);

  // A captive portal or a proxy answers too, but without this header.
  const serverTimeMs = Number(response?.headers[SERVER_TIME_HEADER]);
  useConnectionStore.setState({ isOnline: serverTimeMs > 0 && response?.status !== 503 });
  if (!response || !serverTimeMs)
    throw new RequestError({ code: 'offline', message: 'The server did not answer' });
  recordServerTime(serverTimeMs, sentAtMs, Date.now());
  if (response.status < 400) return response.data as Data;

  const error = new RequestError(parseErrorBody(response.data).error);
  // The refused token can belong to an earlier session.
  if (error.code === 'unauthenticated' && headers.authorization === getAuthHeaders().authorization) {
    useCredentialsStore.setState({ sessionToken: null });
  }
  throw error;
}

function parseErrorBody(data: unknown): ErrorBody {
  // A download (`responseType: 'arraybuffer'`) receives its error body as bytes too.
  return (data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data) as ErrorBody;
}

export type QueryParams = Record<string, string | number | boolean | undefined>;

export const api = {
  get: <Data>(url: string, params?: QueryParams): Promise<Data> => sendRequest({ url, params }),
  post: <Data>(url: string, data: object = {}): Promise<Data> => sendRequest({ method: 'POST', url, data }),
  put: <Data>(url: string, data: object): Promise<Data> => sendRequest({ method: 'PUT', url, data }),
  patch: <Data>(url: string, data: object): Promise<Data> => sendRequest({ method: 'PATCH', url, data }),
  delete: <Data>(url: string, data?: object): Promise<Data> => sendRequest({ method: 'DELETE', url, data }),
};
