/** An in-memory replacement for the part of expo-file-system that the app uses. */
export const bytesByUri = new Map<string, Buffer>();

export const Paths = {
  cache: 'file:///cache',
  document: 'file:///document',
  basename: (path: string) => path.split('/').at(-1),
};

export class Directory {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get exists() {
    return this.listUris().length > 0;
  }

  delete() {
    for (const uri of this.listUris()) bytesByUri.delete(uri);
  }

  private listUris() {
    return [...bytesByUri.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }
}

export class File extends Directory {
  create() {
    this.write('');
  }

  write(content: string | Uint8Array) {
    bytesByUri.set(this.uri, Buffer.from(content));
  }

  async text() {
    return bytesByUri.get(this.uri)!.toString();
  }

  async base64() {
    return bytesByUri.get(this.uri)!.toString('base64');
  }

  async arrayBuffer() {
    return new Uint8Array(bytesByUri.get(this.uri)!).buffer;
  }
}
