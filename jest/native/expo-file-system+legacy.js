const fs = require("node:fs");
const { fileURLToPath } = require("node:url");

exports.readDirectoryAsync = async (uri) => fs.readdirSync(fileURLToPath(uri));
