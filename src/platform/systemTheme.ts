import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

import type { ApplySystemTheme } from "./systemTheme.types";

export const applySystemTheme: ApplySystemTheme = (appearance, background) => {
  Appearance.setColorScheme(appearance === "system" ? "auto" : appearance);
  void setBackgroundColorAsync(background);
};
