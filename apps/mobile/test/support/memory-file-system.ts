// An in-memory replacement for the parts of expo-file-system that the adapters use.

export const contentsByUri = new Map();

export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } };

function joinUri(segments) {
  return segments.map((segment) => segment.uri ?? segment).join('/');
}

export class File {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  async bytes() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return contentsByUri.get(this.uri);
  }

  write(bytes) {
    contentsByUri.set(this.uri, bytes);
  }

  async copy(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    destination.write(await this.bytes());
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
  }

  delete() {
    if (!contentsByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory extends File {
  create() {
    contentsByUri.set(this.uri, null);
  }

  delete() {
    super.delete();
    for (const uri of contentsByUri.keys()) {
      if (uri.startsWith(`${this.uri}/`)) contentsByUri.delete(uri);
    }
  }
}
