import { beforeEach, expect, jest, test } from '@jest/globals';
import { configureApi } from '@/services/api/httpClient';
import { downloadFile } from '@/services/files/transfer';

/** Starts a download that never completes, and returns its request. */
async function startStalledDownload() {
  const adapter = jest.fn(() => new Promise(() => undefined));
  configureApi('https://loadcall.test', adapter);
  void downloadFile('/api/file');
  await jest.advanceTimersByTimeAsync(0);
  return adapter.mock.lastCall[0];
}

beforeEach(() => void jest.useFakeTimers());

test('a transfer is aborted after a minute without progress', async () => {
  const request = await startStalledDownload();
  jest.advanceTimersByTime(60_000);
  expect(request.signal.aborted).toBe(true);
});

test('a slow transfer continues while it makes progress', async () => {
  const request = await startStalledDownload();
  jest.advanceTimersByTime(50_000);
  request.onDownloadProgress({ progress: 0.1 });
  jest.advanceTimersByTime(50_000);
  expect(request.signal.aborted).toBe(false);
});
