import { existsSync } from "node:fs";
import path from "node:path";

const PROGRAMS = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable", "chrome.exe"];
const INSTALLS = [
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

/** The browser named by CHROME_PATH, or the first Chromium or Chrome that is installed. */
export function findBrowser(): string {
  const folders: string[] = (process.env.PATH ?? "").split(path.delimiter);
  const onPath = PROGRAMS.flatMap((program) => folders.map((folder) => path.join(folder, program)));
  const found = process.env.CHROME_PATH ?? [...onPath, ...INSTALLS].find((file) => existsSync(file));
  if (!found) throw new Error("No Chromium or Chrome was found. Install one, or set CHROME_PATH.");
  return found;
}
