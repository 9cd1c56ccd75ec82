const { keystore } = require("../device");

exports.ACCESSIBLE = { WHEN_UNLOCKED_THIS_DEVICE_ONLY: "AccessibleWhenUnlockedThisDeviceOnly" };

exports.getGenericPassword = jest.fn(async ({ service }) => keystore.get(service) ?? false);
exports.resetGenericPassword = jest.fn(async ({ service }) => keystore.delete(service));
exports.setGenericPassword = jest.fn(async (username, password, { service }) => {
  keystore.set(service, { username, password, service });
  return { service };
});
