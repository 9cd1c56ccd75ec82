import { reactNativeErrorHandlersIntegration } from "@sentry/react-native";

import type { CrashOptions } from "./crashOptions.types";

/** The native SDK keeps the offline queue, and stops sending when it is closed. */
export const crashOptions: CrashOptions = () => ({ integrations: [reactNativeErrorHandlersIntegration()] });
