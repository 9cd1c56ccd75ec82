import { designChanges, sameDesign } from "./design";
import type { Mockup } from "./mockup";

export const changesText = (before: Mockup, after: Mockup): string =>
  `Changed: ${designChanges(before, after).join(", ")}`;

/** What sets a version apart from those before it, which come newest first. */
export function versionSummary(version: Mockup, earlier: readonly Mockup[]): string {
  const [previous] = earlier;
  if (!previous) return "The first design";
  const twin = earlier.filter((other) => sameDesign(other, version)).at(-1);
  if (twin) return `Same as version ${twin.version}`;
  const changes = changesText(previous, version);
  return previous.version === version.version - 1 ? changes : `${changes}, since version ${previous.version}`;
}
