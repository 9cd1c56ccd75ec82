import { findColorway, modelLabel } from "@/catalog/hats";
import { lineLabel, type OrderLine } from "@/model/order";

export interface BlankToBuy {
  model: string;
  colorway: string;
  size: string;
  /** What a line says about its size or color beyond its blank. */
  note: string;
  quantity: number;
}

function blankOf(line: OrderLine): BlankToBuy {
  const { blank, variant, quantity } = line;
  const found = blank && findColorway(blank);
  if (!found)
    return { model: lineLabel(line), colorway: variant, size: blank?.size ?? "", note: "", quantity };
  const note = variant === found.colorway.name || variant === blank.size ? "" : variant;
  const size = blank.size || "Not chosen";
  return { model: modelLabel(found.hat), colorway: found.colorway.name, size, note, quantity };
}

const keyOf = ({ model, colorway, size, note }: BlankToBuy): string =>
  [model, colorway, size, note].join("\n").toLowerCase();

/** An order's hats added up by model, colorway and size, with each model's rows together and its sizes in order. */
export function blanksToBuy(lines: readonly OrderLine[]): BlankToBuy[] {
  const rows = new Map<string, { blank: BlankToBuy; sizeRank: number }>();
  for (const line of lines.filter(({ kind }) => kind === "hat")) {
    const blank = blankOf(line);
    const same = rows.get(keyOf(blank));
    const sizes = (line.blank && findColorway(line.blank)?.hat.sizes) ?? [];
    if (same) same.blank.quantity += blank.quantity;
    else rows.set(keyOf(blank), { blank, sizeRank: sizes.indexOf(blank.size) });
  }
  return [...rows.values()]
    .sort(
      (a, b) =>
        a.blank.model.localeCompare(b.blank.model) ||
        a.blank.colorway.localeCompare(b.blank.colorway) ||
        a.sizeRank - b.sizeRank,
    )
    .map(({ blank }) => blank);
}
