import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Hat Mockup",
  slug: "hat-mockup",
  version: "1.0.0",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.hatmockup", supportsTablet: true },
  android: { package: "app.hatmockup", allowBackup: false },
  web: { bundler: "metro", output: "single" },
  plugins: [],
};

export default config;
