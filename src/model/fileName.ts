const MAX_STEM_LENGTH = 60;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** A name that every file system and share target takes, made from users' own words. */
export function fileName(parts: (string | null | undefined)[], extension: string): string {
  const wordsOf = parts.map((part) =>
    (part ?? "")
      .normalize("NFC")
      .replace(/['’]/g, "")
      .split(/[^\p{L}\p{M}\p{N}]+/u)
      .filter(Boolean)
      .join("-"),
  );
  // The last part tells the files of one job apart, so it is the earlier ones that are cut.
  const last = Array.from(wordsOf.pop() ?? "").slice(0, MAX_STEM_LENGTH);
  const first = Array.from(wordsOf.filter(Boolean).join("-")).slice(0, MAX_STEM_LENGTH - last.length);
  const stem = [first.join("").replace(/-$/, ""), last.join("")].filter(Boolean).join("-");
  return `${stem === "" || WINDOWS_DEVICE.test(stem) ? `hat-mockup${stem && `-${stem}`}` : stem}.${extension}`;
}
