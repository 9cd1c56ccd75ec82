import type { ApplySystemTheme } from "./systemTheme.types";

export const applySystemTheme: ApplySystemTheme = (appearance, background) => {
  document.documentElement.style.colorScheme = appearance === "system" ? "light dark" : appearance;
  document.body.style.background = background;
  // The browser's own bars, and the status bar of an installed app.
  document
    .querySelectorAll('meta[name="theme-color"]')
    .forEach((meta) => meta.setAttribute("content", background));
};
