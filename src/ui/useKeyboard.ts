import { useKeyboardState } from "react-native-keyboard-controller";

import type { KeyboardState } from "./useKeyboard.types";

export const useKeyboard = (): KeyboardState => ({
  open: useKeyboardState((keyboard) => keyboard.isVisible),
  unavoided: 0,
});
