import type { Units } from "./settings";

export const MM_PER_IN = 25.4;

/** The bare number, as it is shown in a field. */
export const lengthText = (inches: number, units: Units): string =>
  String(units === "mm" ? Number((inches * MM_PER_IN).toFixed(1)) : Number(inches.toFixed(2)));

export const formatLength = (inches: number, units: Units): string => `${lengthText(inches, units)} ${units}`;

export const formatSize = (widthIn: number, heightIn: number, units: Units): string =>
  `${lengthText(widthIn, units)} × ${formatLength(heightIn, units)}`;

const LENGTH =
  /^(?:(\d+[.,]?\d*|[.,]\d+)|(?:(\d+)[ -]+)?(\d+)[/⁄](\d+))\s*(mm|cm|in\.?|inch(?:es)?|["”]|′′|'')?$/;

/** Inches from a typed length such as `2.5`, `2,5`, `2 1/2"`, `2½` or `63 mm`. A typed unit beats `units`. */
export function parseLength(text: string, units: Units): number | null {
  const plain = text
    .replace(/[¼-¾⅛-⅞]/g, " $&")
    .normalize("NFKC")
    .trim()
    .toLowerCase();
  const [matched, decimal, whole, over, under, unit = units] = LENGTH.exec(plain) ?? [];
  if (!matched) return null;
  const value = decimal
    ? Number(decimal.replace(",", "."))
    : Number(whole ?? 0) + Number(over) / Number(under);
  if (!Number.isFinite(value)) return null;
  return unit === "mm" ? value / MM_PER_IN : unit === "cm" ? (value * 10) / MM_PER_IN : value;
}
