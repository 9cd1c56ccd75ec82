import type { WebApp } from "./webApp.types";

/** A phone app carries its files, and its store updates it. */
export const webApp: WebApp = { install() {} };
