/** Replaces the expo-file-system module. `calls` lists each write as `[method, uri, argument]`. */
export const calls = [];

class FileSystemPath {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    this.name = this.uri.split('/').at(-1);
  }

  get exists() {
    return true;
  }

  get size() {
    return 42;
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  create() {}
}

for (const methodName of ['copy', 'move', 'rename', 'write', 'delete']) {
  FileSystemPath.prototype[methodName] = function recordCall(...parameters) {
    calls.push([methodName, this.uri, ...parameters.map((value) => value.uri ?? value)]);
  };
}

export class Directory extends FileSystemPath {
  list() {
    return [new File(this, 'a.db'), new Directory(this, 'nested')];
  }
}

export class File extends FileSystemPath {
  async bytes() {
    return Uint8Array.of(1);
  }

  open() {
    return {
      writeBytes: (bytes) => calls.push(['writeBytes', this.uri, bytes]),
      close: () => calls.push(['close', this.uri]),
    };
  }
}

export const FileMode = { WriteOnly: 'w' };
export const Paths = { cache: 'file:///cache', document: 'file:///my%20documents' };
