import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Request, Response } from 'express';
import type { ServerContext } from '../context';

const MIN_COMPRESSED_BYTE_COUNT = 1024;
const compress = promisify(gzip);

/** A response body that is serialized, hashed and compressed once, however often it is sent. */
export class SerializedJson {
  private readonly bytes: Buffer;
  private readonly entityTag: string;
  private compressedBytes: Promise<Buffer> | undefined;

  constructor(value: unknown) {
    this.bytes = Buffer.from(JSON.stringify(value));
    this.entityTag = `W/"${hash('sha1', this.bytes, 'base64url')}"`;
  }

  get byteLength(): number {
    return this.bytes.length;
  }

  async send(request: Request, response: Response): Promise<void> {
    response.setHeader('ETag', this.entityTag);
    // Not `request.fresh`: fetch adds `Cache-Control: no-cache` to a conditional request, which disables it.
    if (request.method === 'GET' && request.headers['if-none-match']?.includes(this.entityTag)) {
      response.status(304).end();
      return;
    }
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    if (this.bytes.length < MIN_COMPRESSED_BYTE_COUNT || !request.acceptsEncodings('gzip')) {
      response.end(this.bytes);
      return;
    }
    this.compressedBytes ??= compress(this.bytes);
    response.setHeader('Content-Encoding', 'gzip').end(await this.compressedBytes);
  }
}

/** Caches a response body. `key` must name everything that the body depends on, such as the audience. */
export function getCachedJson(
  context: ServerContext,
  key: string,
  tags: string[],
  load: () => Promise<unknown>,
): Promise<SerializedJson> {
  return context.cache.getOrLoad(`json:${key}`, tags, async () => new SerializedJson(await load()));
}
