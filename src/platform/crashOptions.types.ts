import type { ReactNativeOptions } from "@sentry/react-native";

/** How uncaught errors are caught, and how reports wait for a connection. */
export type CrashOptions = (isOn: () => boolean) => ReactNativeOptions;
