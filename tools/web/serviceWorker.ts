import path from "node:path";

import { generateSW } from "workbox-build";

/** Writes the worker that keeps every file of a web build, and gives a line about it. */
export async function writeServiceWorker(folder: string): Promise<string> {
  const { count, size, warnings } = await generateSW({
    globDirectory: folder,
    swDest: path.join(folder, "sw.js"),
    globPatterns: ["**/*"],
    // Workbox would leave out assets/node_modules, where Expo puts the fonts.
    globIgnores: ["sw.js", "metadata.json", "**/*.map"],
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    // A file with its hash in its name can come from the browser's cache, so it is not downloaded twice.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}(@\dx)?\./,
    ignoreURLParametersMatching: [/./],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  });
  // Each warning is a file that would be missing offline.
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
  return `Kept for offline use: ${count} files, ${(size / 1e6).toFixed(1)} MB.`;
}
