import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { clientFor } from '../../../testing/client.js';
import { phone } from '../phone';

const halfway = (signal) =>
  new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The operation was aborted.')));
    Promise.resolve(phone.halfway?.()).then(resolve, reject);
  });

// For the stand-ins of the modules that write to the cache.
export function cacheFile(folder, ending, bytes) {
  const file = new File(Paths.cache, folder, `${randomUUID()}.${ending}`);
  file.write(bytes);
  return file.uri;
}

export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

// phone.files maps a URI to a Buffer. A folder exists while it holds a file.
class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  static async downloadFileAsync(url, file, { headers, idempotent, signal, onProgress } = {}) {
    if (!phone.online) throw new Error('Unable to download a file');
    if (file.exists && !idempotent) throw new Error('Destination already exists');
    const { data } = await require('axios').get(url, { headers, responseType: 'arraybuffer' });
    // As on Android, the destination fills as the bytes arrive. `phone.halfway` can hold or cut it.
    file.write(data.subarray(0, data.length / 2));
    onProgress?.({ bytesWritten: file.size, totalBytes: data.length });
    await halfway(signal);
    file.write(data);
    return file;
  }
  async upload(url, { headers, fieldName, signal, onProgress }) {
    onProgress({ bytesSent: this.size / 2, totalBytes: this.size });
    await halfway(signal);
    if (fieldName !== 'file') throw new Error('The server reads the field "file"');
    const { origin, pathname: path } = new URL(url);
    const client = clientFor(origin, headers.Authorization.replace('Bearer ', ''));
    const { status, body } = await client.upload({
      path,
      name: this.name,
      bytes: phone.files.get(this.uri),
    });
    return { status, body: JSON.stringify(body) };
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return phone.files.get(this.uri)?.length ?? 0;
  }
  create() {
    this.write('');
  }
  write(content) {
    phone.files.set(this.uri, Buffer.from(content));
  }
  textSync() {
    return phone.files.get(this.uri).toString();
  }
  async text() {
    return this.textSync();
  }
  moveSync(destination) {
    if (destination.exists) throw new Error('Destination already exists');
    destination.write(phone.files.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }
  async move(destination) {
    this.moveSync(destination);
  }
  delete() {
    if (!phone.files.delete(this.uri)) throw new Error('File does not exist');
  }
}

export class Directory extends Entry {
  contents() {
    return [...phone.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.contents().length > 0;
  }
  create() {}
  list() {
    const names = new Set(
      this.contents().map((uri) => uri.slice(this.uri.length + 1).split('/')[0]),
    );
    return [...names].map(
      (name) => new (new File(this, name).exists ? File : Directory)(this, name),
    );
  }
  delete() {
    this.contents().forEach((uri) => phone.files.delete(uri));
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
  get availableDiskSpace() {
    return phone.freeBytes;
  },
};
