import type { AppSwitcher } from "./appSwitcher.types";

/** A browser has no say in its tab switcher. */
export const appSwitcher: AppSwitcher = { hide: () => () => undefined };
