const { pathToFileURL } = require("node:url");

exports.Asset = {
  fromModule(file) {
    const uri = pathToFileURL(file).href;
    const asset = { uri, localUri: uri, downloadAsync: async () => asset };
    return asset;
  },
};
