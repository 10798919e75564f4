import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import { MEGABYTE } from '@loadcall/shared/media/limits';
import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';
import { sendRequest } from '@/services/api/httpClient';
import { isTransientError, RequestError } from '@/services/api/requestError';

// 25 MB at 50 kB/s.
const TRANSFER_TIMEOUT_MS = 9 * MINUTE_MS;
const IDLE_TIMEOUT_MS = MINUTE_MS;
const MAX_RETRY_COUNT = 2;

interface TransferOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  timeoutMs?: number;
}

/** Aborts after IDLE_TIMEOUT_MS without progress, so that a stalled transfer is retried. */
async function sendTransfer<Data>(
  config: AxiosRequestConfig,
  progressOption: 'onDownloadProgress' | 'onUploadProgress',
  { onProgress, timeoutMs = TRANSFER_TIMEOUT_MS }: TransferOptions,
): Promise<Data> {
  const controller = new AbortController();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  }

  function handleProgress({ progress = 0 }: AxiosProgressEvent): void {
    restartIdleTimer();
    onProgress?.(progress);
  }

  restartIdleTimer();
  try {
    const { signal } = controller;
    return await sendRequest({ ...config, signal, timeout: timeoutMs, [progressOption]: handleProgress });
  } finally {
    clearTimeout(idleTimer);
  }
}

/** Downloads a record's `url` or `thumbUrl` with the device's credentials. */
export function downloadFile(url: string, options: TransferOptions = {}): Promise<ArrayBuffer> {
  const path = url.replace(/^\/api/, '');
  return sendTransfer({ url: path, responseType: 'arraybuffer' }, 'onDownloadProgress', options);
}

export function uploadForm<Data>(
  method: 'POST' | 'PATCH',
  path: string,
  form: FormData,
  options: TransferOptions,
): Promise<Data> {
  // Without it, axios labels a phone's FormData as URL-encoded. The platform adds the boundary.
  const headers = { 'Content-Type': 'multipart/form-data' };
  return sendTransfer({ method, url: path, data: form, headers }, 'onUploadProgress', options);
}

/** The `retry` option of a mutation that transfers a file. */
export function shouldRetryTransfer(retryCount: number, error: Error): boolean {
  return retryCount < MAX_RETRY_COUNT && isTransientError(error);
}

/** The refusal that the server would give, without spending the upload. */
export function findSizeError(byteCount: number, maxMegabytes: number): RequestError | null {
  if (byteCount <= maxMegabytes * MEGABYTE) return null;
  const message = `${byteCount} bytes exceed ${maxMegabytes} MB`;
  return new RequestError({ code: 'file_too_large', message, details: { maxMegabytes } });
}
