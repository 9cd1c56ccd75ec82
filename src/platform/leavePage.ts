import type { LeavePage } from "./leavePage.types";

/** A phone closes an app without asking. */
export const leavePage: LeavePage = { guard: () => () => undefined };
