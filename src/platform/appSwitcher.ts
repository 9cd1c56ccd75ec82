import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { AppSwitcher } from "./appSwitcher.types";

const FULL_BLUR = 1;
let holders = 0;

// iOS blurs the app as it leaves. Android's only switch is FLAG_SECURE, which stops screenshots too.
const protect = (): Promise<void> =>
  Platform.OS === "ios" ? enableAppSwitcherProtectionAsync(FULL_BLUR) : preventScreenCaptureAsync();
const release = (): Promise<void> =>
  Platform.OS === "ios" ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync();

export const appSwitcher: AppSwitcher = {
  hide() {
    if (holders++ === 0) void protect();
    return () => {
      if (--holders === 0) void release();
    };
  },
};
