// The part of expo-file-system's documented interface that photos use, on Node's disk.
import * as fs from 'node:fs';
import path from 'node:path';

export const Paths = { document: null };

export const pathOf = (uri) => uri.replace('file://', '');

class Entry {
  constructor(...parts) {
    this.uri = `file://${path.join(...parts.map((part) => pathOf(part.uri ?? part)))}`;
  }
  get name() {
    return path.basename(this.uri);
  }
  get exists() {
    return fs.existsSync(pathOf(this.uri));
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('The folder already exists');
    if (!this.exists) fs.mkdirSync(pathOf(this.uri), { recursive: intermediates });
  }
}

export class File extends Entry {
  async bytes() {
    return new Uint8Array(await fs.promises.readFile(pathOf(this.uri)));
  }
  async move(destination) {
    await fs.promises.rename(pathOf(this.uri), pathOf(destination.uri));
    this.uri = destination.uri;
  }
  delete() {
    fs.unlinkSync(pathOf(this.uri));
  }
}
