const resolve = require("react-native-reanimated/jest/resolver");

/** Skia's scene graph must take its plain container: the native one needs JSI. */
module.exports = (request, options) => {
  const isSkiaContainer = request === "./Container" && /react-native-skia.*sksg$/.test(options.basedir);
  return resolve(request, isSkiaContainer ? { ...options, extensions: [".js", ".ts"] } : options);
};
