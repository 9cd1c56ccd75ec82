exports.preventScreenCaptureAsync = jest.fn(async () => {});
exports.allowScreenCaptureAsync = jest.fn(async () => {});
exports.enableAppSwitcherProtectionAsync = jest.fn(async () => {});
exports.disableAppSwitcherProtectionAsync = jest.fn(async () => {});
