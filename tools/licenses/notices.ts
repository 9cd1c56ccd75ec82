import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { parse } from "opentype.js";

import type { Notices } from "@/model/notices";

interface LockedPackage {
  license?: string;
  dependencies?: Record<string, string>;
}

/** Libraries list these among their dependencies, but they run on the build machine and none of them ships. */
const BUILD_TOOLS =
  /^(@babel\/(?!runtime)|babel-|metro|@types\/|@jest\/|jest-|@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro|plist|prebuild|schema-utils)|@react-native\/(babel|codegen|community-cli|gradle)|@sentry\/(babel|bundler|cli|expo-upload)|expo-modules-autolinking|hermes-(compiler|parser)|yargs|tinyglobby|commander)/;
const LICENSE_FILE = /^(licen[sc]e|copying|notice)/i;

/** The folder of each package that the app depends on, directly or not, as Node would find it. */
function shippedFolders(locked: Record<string, LockedPackage>): Set<string> {
  const folders = new Set([""]);
  for (const folder of folders) {
    for (const name of Object.keys(locked[folder]?.dependencies ?? {})) {
      if (BUILD_TOOLS.test(name)) continue;
      let from = folder;
      while (from !== "" && !locked[`${from}/node_modules/${name}`])
        from = from.replace(/\/?node_modules\/(@[^/]+\/)?[^/]+$/, "");
      folders.add(path.posix.join(from, "node_modules", name));
    }
  }
  folders.delete("");
  return folders;
}

/** License files are wrapped for a terminal, and a phone wraps them again. */
function paragraphsOf(file: string): string[] {
  return readFileSync(file, "utf8")
    .split(/\r?\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=*]{4,}/g, "")
        .replace(/\s+/g, " ")
        .trim(),
    )
    .filter(Boolean);
}

/** Some font packages have no license file, and then the font itself carries the notice. */
function fontNotice(folder: string): string[] {
  const file = readdirSync(folder, { recursive: true, encoding: "utf8" })
    .sort()
    .find((name) => name.endsWith(".ttf"));
  if (!file) return [];
  const font = parse(Uint8Array.from(readFileSync(path.join(folder, file))).buffer);
  return ["copyright", "license", "licenseURL"].map((name) => font.getEnglishName(name)).filter(Boolean);
}

function noticeOf(folder: string): string[] {
  const files = readdirSync(folder)
    .filter((file) => LICENSE_FILE.test(file))
    .sort();
  return files.length > 0
    ? files.flatMap((file) => paragraphsOf(path.join(folder, file)))
    : fontNotice(folder);
}

export function collectNotices(): Notices {
  const locked: Record<string, LockedPackage> = JSON.parse(
    readFileSync("package-lock.json", "utf8"),
  ).packages;
  const named = new Map(
    [...shippedFolders(locked)].map((folder) => [folder.replace(/.*node_modules\//, ""), folder]),
  );
  const indexes = new Map<string, number>();
  const indexOf = (paragraph: string): number => {
    if (!indexes.has(paragraph)) indexes.set(paragraph, indexes.size);
    return indexes.get(paragraph) ?? 0;
  };
  const packages = [...named]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([name, folder]) => {
      const notice = noticeOf(folder);
      const stated = locked[folder]?.license ?? "See its notice";
      // Older font packages state the license of their code alone.
      const unstated =
        notice.some((paragraph) => paragraph.endsWith("/OFL") || paragraph.includes("Open Font License")) &&
        !stated.includes("OFL");
      return { name, license: unstated ? `${stated} AND OFL-1.1` : stated, text: notice.map(indexOf) };
    });
  return { packages, paragraphs: [...indexes.keys()] };
}
