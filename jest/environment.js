const loadCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const NativeEnvironment = require("jest-expo/src/preset/nativeEnvironment.js");

/** Jest's phone environment with CanvasKit behind Skia, so that tests get real pixels. */
module.exports = class SkiaEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    // CanvasKit runs outside the sandbox and checks typed arrays with instanceof.
    Object.assign(this.global, { CanvasKit: await loadCanvasKit(), Float32Array, Uint8Array, ArrayBuffer });
    // The lock's timeout is minutes long, and must not keep Jest from ending.
    this.global.setTimeout = (task, ms, ...rest) => {
      const timer = setTimeout(() => task(...rest), ms);
      return ms >= 60_000 ? timer.unref() : timer;
    };
  }
};
