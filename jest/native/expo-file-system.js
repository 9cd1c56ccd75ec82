const fs = require("node:fs");
const path = require("node:path");
const { fileURLToPath, pathToFileURL } = require("node:url");

const device = require("../device");

class Entry {
  constructor(base, ...names) {
    this.path = path.join(fileURLToPath(base.uri ?? base), ...names);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class Directory extends Entry {
  get parentDirectory() {
    return new Directory(this, "..");
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }

  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
}

class FileHandle {
  offset = 0;

  constructor(file, mode) {
    this.descriptor = fs.openSync(file, mode === "wa" ? "a" : "r");
  }

  async readBytes(length) {
    const bytes = new Uint8Array(length);
    const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += count;
    return bytes.subarray(0, count);
  }

  async writeBytes(bytes) {
    device.beforeWrite?.("file");
    fs.writeSync(this.descriptor, bytes);
  }

  close() {
    fs.closeSync(this.descriptor);
  }
}

class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  create() {
    fs.writeFileSync(this.path, "", { flag: "wx" });
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  /** In place, as on a phone: a write that fails leaves half a file. */
  async write(bytes) {
    fs.writeFileSync(this.path, bytes.slice(0, bytes.length / 2));
    device.beforeWrite?.("file");
    fs.writeFileSync(this.path, bytes);
  }

  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }

  open(mode) {
    return new FileHandle(this.path, mode);
  }
}

const Paths = {
  get document() {
    return new Directory(pathToFileURL(device.folder("documents")).href);
  },
  get cache() {
    return new Directory(pathToFileURL(device.folder("cache")).href);
  },
};

module.exports = { Directory, File, FileMode: { ReadOnly: "r", Append: "wa" }, Paths };
