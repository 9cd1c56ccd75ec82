/** A bundled asset is its own path, so that tests read the real file. */
module.exports = {
  process: (_source, file) => ({ code: `module.exports = ${JSON.stringify(file)};` }),
};
