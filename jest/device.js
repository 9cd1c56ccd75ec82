const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

/**
 * The phone behind the stand-ins in jest/native: a real folder and a keystore. It outlives jest.resetModules(), as a
 * phone outlives the app. A test file starts with an empty one; `device.erase()` and `openStore()` give another.
 */
function createDevice() {
  const device = {
    home: null,
    keystore: new Map(),
    /** Called before each write with "file" or the SQL. It throws to make the write fail. */
    beforeWrite: null,
    /** Called before each read of the database, and awaited. */
    beforeRead: null,
    /** The open SQLite connection. */
    sqlite: null,
    folder(name) {
      device.home ??= fs.mkdtempSync(path.join(os.tmpdir(), "hat-mockup-phone-"));
      const folder = path.join(device.home, name);
      fs.mkdirSync(folder, { recursive: true });
      return folder;
    },
    erase() {
      if (device.home) fs.rmSync(device.home, { recursive: true, force: true });
      device.keystore.clear();
      Object.assign(device, { home: null, beforeWrite: null, beforeRead: null });
    },
  };
  return device;
}

module.exports = globalThis.testDevice ??= createDevice();
