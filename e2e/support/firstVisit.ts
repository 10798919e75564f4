import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import type { TestServer } from '../../test/testServer';
import { WEB_DIRECTORY } from './fixtures';

export const MAX_FIRST_VISIT_BYTE_COUNT = 733_000;

/** Records the compressed size of each file of the web app that `server` is asked for, by the service worker too. */
export function recordDownloads(server: TestServer, extension: 'gz' | 'br' = 'gz') {
  const byteCountsByFileName = new Map<string, number>();
  server.httpServer.prependListener('request', (request) => {
    const pathname = decodeURIComponent(new URL(request.url!, server.url).pathname);
    const filePath = path.join(WEB_DIRECTORY, path.extname(pathname) ? pathname : 'index.html');
    const servedPath = [`${filePath}.${extension}`, filePath].find((candidate) => existsSync(candidate));
    if (servedPath) byteCountsByFileName.set(path.basename(filePath), statSync(servedPath).size);
  });
  return byteCountsByFileName;
}

export function sumByteCounts(byteCountsByFileName: Map<string, number>) {
  return [...byteCountsByFileName.values()].reduce((sum, byteCount) => sum + byteCount, 0);
}
