import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const BLAZE = "#e2560f";

/** Our libraries and Expo's template ask for these. Pictures come through the system's pickers, which need none. */
const UNUSED_PERMISSIONS = [
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "READ_MEDIA_IMAGES",
  "SYSTEM_ALERT_WINDOW",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "ACCESS_WIFI_STATE",
];

const config: ExpoConfig = {
  name: "Hat Mockup",
  slug: "hat-mockup",
  description: "Design patches on real hats, send proofs and keep orders, all on one device.",
  version,
  icon: "./assets/icons/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: "app.hatmockup",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // "Save Image" in the share sheet needs it.
      NSPhotoLibraryAddUsageDescription:
        "Hat Mockup saves the previews and proofs that you export to your photos.",
    },
  },
  android: {
    package: "app.hatmockup",
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive.png",
      monochromeImage: "./assets/icons/monochrome.png",
      backgroundColor: BLAZE,
    },
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/icons/favicon.png" },
  plugins: [
    "./plugins/withoutCloudBackup",
    // Before Android 10 the camera cannot be opened without the storage permission.
    ["expo-build-properties", { android: { minSdkVersion: 29 } }],
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Hat Mockup uses the camera to photograph a hat, so that you can place a patch on it.",
        photosPermission: "Hat Mockup opens the logos and hat photos that you choose.",
        microphonePermission: false,
      },
    ],
    // On a phone set to Arabic or Hebrew, mirroring would swap every `left` that is worked out from a touch.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/icons/splash.png",
        imageWidth: 220,
        backgroundColor: "#f3efe6",
        dark: { backgroundColor: "#181512" },
      },
    ],
    // Builds need no Sentry account: its plugin, which exists to upload source maps, is left out.
  ],
};

export default config;
