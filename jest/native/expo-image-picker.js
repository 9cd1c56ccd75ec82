const cancelled = async () => ({ canceled: true, assets: null });

exports.requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true }));
exports.launchCameraAsync = jest.fn(cancelled);
exports.launchImageLibraryAsync = jest.fn(cancelled);
