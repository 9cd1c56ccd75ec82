import type { UseBrowserBack } from "./useBrowserBack.types";

/** On a phone the navigator and each modal hear of Back themselves. */
export const useBrowserBack: UseBrowserBack = () => {};
