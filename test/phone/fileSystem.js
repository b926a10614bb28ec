import { CACHE, DOCUMENTS, phone, step } from '.';

const join = (...parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const Paths = {
  join,
  document: { uri: DOCUMENTS },
  cache: { uri: CACHE },
  get availableDiskSpace() {
    return phone.freeSpace;
  },
};

// As strict as the real one about files that are missing or already there.
export class File {
  parentDirectory = { create() {} };

  constructor(...parts) {
    this.uri = join(...parts);
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return phone.files.get(this.uri)?.length ?? 0;
  }
  get content() {
    if (!this.exists) throw new Error('No such file');
    return phone.files.get(this.uri);
  }

  create({ overwrite } = {}) {
    step({ needsSpace: true });
    if (this.exists && !overwrite) throw new Error('File already exists');
    phone.files.set(this.uri, Buffer.alloc(0));
  }

  append(bytes) {
    step({ needsSpace: true });
    phone.files.set(this.uri, Buffer.concat([this.content, bytes]));
  }

  delete() {
    step({ needsSpace: false });
    if (!phone.files.delete(this.uri)) throw new Error('No such file');
  }

  async copy(target, options) {
    const { content } = this;
    await phone.slowCopy;
    target.create(options);
    target.append(content);
  }

  async move(target, options) {
    await this.copy(target, options);
    phone.files.delete(this.uri);
    this.uri = target.uri;
  }

  open() {
    const handle = {
      offset: 0,
      writeBytes: (bytes) => this.append(bytes),
      readBytes: (length) => {
        step({ needsSpace: false });
        if (this.uri.startsWith('content://cloud')) throw new Error('Illegal seek');
        return new Uint8Array(this.content.subarray(handle.offset, handle.offset + length));
      },
      close() {},
    };
    return handle;
  }
}
