import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import { MEGABYTE } from '@loadcall/shared/media/limits';
import { sendRequest } from '../api';
import { isTransientError, RequestError } from '../requestError';

// 25 MB at 50 kB/s.
const TRANSFER_TIMEOUT_MS = 9 * MINUTE_MS;
const MAX_RETRY_COUNT = 2;

interface TransferOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  timeoutMs?: number;
}

/** Downloads a record's `url` or `thumbUrl` with the device's credentials. */
export function downloadFile(
  url: string,
  { onProgress, timeoutMs = TRANSFER_TIMEOUT_MS }: TransferOptions = {},
): Promise<ArrayBuffer> {
  return sendRequest({
    url: url.replace(/^\/api/, ''),
    responseType: 'arraybuffer',
    timeout: timeoutMs,
    onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}

export function uploadForm<Data>(
  method: 'POST' | 'PATCH',
  path: string,
  form: FormData,
  { onProgress, timeoutMs = TRANSFER_TIMEOUT_MS }: TransferOptions,
): Promise<Data> {
  return sendRequest({
    method,
    url: path,
    data: form,
    // Without it, axios labels a phone's FormData as URL-encoded. The platform adds the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: timeoutMs,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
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
