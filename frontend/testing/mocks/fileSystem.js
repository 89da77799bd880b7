import { Buffer } from 'node:buffer';
import { phone } from '../phone';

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
  static async downloadFileAsync(url, file, { headers, idempotent } = {}) {
    if (!phone.online) throw new Error('Unable to download a file');
    if (file.exists && !idempotent) throw new Error('Destination already exists');
    const { data } = await require('axios').get(url, { headers, responseType: 'arraybuffer' });
    file.write(data);
    return file;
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
};
