import type { Settings } from "@/model/settings";

/** Gives the theme to what the system draws: the window's ground, pickers, keyboards and scroll bars. */
export type ApplySystemTheme = (appearance: Settings["appearance"], background: string) => void;
