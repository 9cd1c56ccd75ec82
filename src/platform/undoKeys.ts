import type { UndoKeys } from "./undoKeys.types";

/** A phone has the buttons alone. */
export const undoKeys: UndoKeys = { listen: () => () => undefined };
