import type { HatPart } from "@/model/hat";

import type { HatFacts } from "./schema";

type PartColors = Record<HatPart, string>;
type Named = Partial<PartColors>;

/** Caps whose second color is only the stitching, or a stripe as thin as it. */
const THIN_ACCENT = /Contrast Stitch|Thick Stitch|Sandwich Bill|Rip and Distressed/;

/** On these a two-part name ending in White, like any name of the form X/White/X, means a white front. */
const WHITE_FRONT_MODELS = ["39-165"];

function meshBackParts(
  { brand, model, name, construction }: HatFacts,
  [a, b = a, c]: [string, ...string[]],
): Named {
  const whiteFront = b === "White" && (c === a || WHITE_FRONT_MODELS.includes(model));
  if (whiteFront) return { front: b, back: a, bill: a, trim: a };
  if (c && construction.rope) return { back: b, trim: c };

  const bill = c ?? (brand === "Richardson" && construction.foam ? b : a);
  if (construction.foam) return { back: b, bill, trim: bill };
  if (name.includes("Contrast Stitch")) return { trim: b, thread: b };
  const sewnInMeshColor = brand === "Richardson" || name.includes("Contrast-Stitch");
  return { back: b, bill, trim: b, thread: sewnInMeshColor ? b : bill };
}

function fabricBackParts(
  { brand, model, name, construction }: HatFacts,
  [a, b = a, c]: [string, ...string[]],
): Named {
  if (construction.rope) return { trim: b };
  if (model === "125-978" && c) return { front: b, back: c, bill: a };
  if (c) return { back: b, bill: c };
  if (THIN_ACCENT.test(name)) return { trim: b, thread: b };
  // Nike's second color is that of its own logo, which is never drawn.
  if (brand === "Nike") return { trim: b };
  if (name.includes("Contrast Front Panel")) return { front: b, back: a, bill: a };
  if (/Trucker|Front/.test(name)) return { back: b };
  return { bill: b };
}

/** Which color of a name such as "Cream/Navy/Amber Gold" each part takes. */
export function partColors(hat: HatFacts, colorway: string): PartColors {
  const [first = colorway, ...rest] = colorway.split("/");
  const [second = first, third = second] = rest;

  let named: Named;
  if (hat.style === "beanie" || hat.style === "bucket") named = { back: second, trim: third };
  else if (hat.construction.back === "mesh") named = meshBackParts(hat, [first, ...rest]);
  else named = fabricBackParts(hat, [first, ...rest]);

  const { front = first, back = first, bill = first, trim = front, thread = bill } = named;
  return { front, back, bill, trim, thread };
}
