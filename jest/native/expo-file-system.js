const fs = require("node:fs");
const { fileURLToPath } = require("node:url");

exports.File = class File {
  constructor(uri) {
    this.uri = uri;
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(fileURLToPath(this.uri)));
  }
};
