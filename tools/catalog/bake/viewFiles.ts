import path from "node:path";

export const CATALOG_FOLDER = path.resolve(__dirname, "../../../assets/catalog");
export const VIEWS_FOLDER = path.join(CATALOG_FOLDER, "views");

export const VIEW_FILES = ["tones", "parts", "smallTones", "smallParts", "shadow", "light"] as const;
export type ViewFile = (typeof VIEW_FILES)[number];

/** Lower case and underscores only, since Android makes a resource name of it. */
export const viewFileName = (image: string, file: ViewFile): string =>
  `${image}_${file.replace(/[A-Z]/, "_$&")}`.toLowerCase().replace(/\W/g, "_") + ".webp";
