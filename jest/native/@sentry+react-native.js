/** Sends nothing, and records each call. */
module.exports = {
  init: jest.fn(),
  captureException: jest.fn(),
  close: jest.fn(async () => {}),
  getClient: () => ({ getOptions: () => ({ stackParser: require("@sentry/react").defaultStackParser }) }),
  reactNativeErrorHandlersIntegration: () => ({ name: "ReactNativeErrorHandlers" }),
};
