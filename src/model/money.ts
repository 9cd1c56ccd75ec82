/** How amounts are shown and read. */
export interface MoneyFormat {
  locale: string;
  /** An ISO 4217 code. */
  currency: string;
  decimalSeparator: "." | ",";
}

interface PricedLine {
  quantity: number;
  unitPriceCents: number;
}

export interface PricedOrder {
  lines: readonly PricedLine[];
  discountCents: number;
  taxPercent: number;
  payments: readonly { amountCents: number }[];
}

/** BigInts, because the largest order that the limits allow is past 2^53 cents. */
export interface OrderTotals {
  subtotalCents: bigint;
  discountCents: bigint;
  taxCents: bigint;
  totalCents: bigint;
  paidCents: bigint;
  /** Below zero when the customer has paid too much. */
  balanceCents: bigint;
}

export const TAX_DECIMALS = 3;
const TAX_STEPS_PER_PERCENT = 10 ** TAX_DECIMALS;
const TAX_STEPS_IN_WHOLE = BigInt(100 * TAX_STEPS_PER_PERCENT);

const sum = (amounts: bigint[]): bigint => amounts.reduce((total, amount) => total + amount, 0n);

export const lineTotalCents = (line: PricedLine): bigint =>
  BigInt(line.quantity) * BigInt(line.unitPriceCents);

export const subtotalCents = (lines: readonly PricedLine[]): bigint => sum(lines.map(lineTotalCents));

/** The discount comes off before tax, and the tax is rounded once, half up. */
export function orderTotals(order: PricedOrder): OrderTotals {
  const subtotal = subtotalCents(order.lines);
  const discountCents = BigInt(order.discountCents);
  const taxable = subtotal - discountCents;
  const taxSteps = BigInt(Math.round(order.taxPercent * TAX_STEPS_PER_PERCENT));
  const taxCents = (taxable * taxSteps + TAX_STEPS_IN_WHOLE / 2n) / TAX_STEPS_IN_WHOLE;
  const totalCents = taxable + taxCents;
  const paidCents = sum(order.payments.map((payment) => BigInt(payment.amountCents)));
  return {
    subtotalCents: subtotal,
    discountCents,
    taxCents,
    totalCents,
    paidCents,
    balanceCents: totalCents - paidCents,
  };
}

/** The trade's usual deposit: half, with the odd cent left to the balance. */
export const depositCents = (totalCents: bigint): bigint => totalCents / 2n;

/** Phones set to Arabic or Persian offer their own digits on the number pad. */
function plainDigits(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, ".")
    .replace(/\u066c/g, ",")
    .replace(/[\u200b-\u200f\u061c]/g, "")
    .trim();
}

/** `whole.fraction` as a count of its last decimal place, or null when it has finer digits than that. */
function scaled(whole: string, fraction: string, decimals: number): number | null {
  if (whole + fraction === "" || /[^0]/.test(fraction.slice(decimals))) return null;
  return Number(whole + fraction.slice(0, decimals).padEnd(decimals, "0"));
}

const MAX_NUMBER_LENGTH = 40;
const CURRENCY = String.raw`(?:[A-Z]{0,3}[$£¥₠-₿฿]|[A-Z]{3}|kr\.?|zł|Kč|Ft|lei|Fr\.?|Rs\.?|R)`;
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY}\\s*|\\s*${CURRENCY}$`, "g");
/** Thousands, or India's lakhs, with the same mark throughout. */
const GROUPED = /^[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\1)*\d{3}$/;

function ungrouped(whole: string): string | null {
  if (/^\d*$/.test(whole)) return whole;
  return GROUPED.test(whole) ? whole.replace(/\D/g, "") : null;
}

/**
 * Reads an amount as people type it: `8.50`, `8,50`, `$1,250.00`, `1.250,00 €`. Only `1,250` and `1.250` need the
 * device's decimal separator. Null for anything else, a negative amount or a fraction of a cent included.
 */
export function parseCents(text: string, decimalSeparator: MoneyFormat["decimalSeparator"]): number | null {
  if (text.length > MAX_NUMBER_LENGTH) return null;
  const amount = plainDigits(text).replace(CURRENCY_AT_AN_END, "");
  const [, head = "", mark, tail = ""] = /^(.*)([.,])(\d*)$/.exec(amount) ?? [];
  const hasDecimals =
    mark !== undefined && !head.includes(mark) && (mark === decimalSeparator || !GROUPED.test(amount));
  const whole = ungrouped(hasDecimals ? head : amount);
  return whole === null ? null : scaled(whole, hasDecimals ? tail : "", 2);
}

/** Reads `8.875`, `8,875` or `8.875 %`. Null for anything else. The caller checks the range. */
export function parsePercent(text: string): number | null {
  if (text.length > MAX_NUMBER_LENGTH) return null;
  const match = /^(\d*)(?:[.,](\d*))?\s*%?$/.exec(plainDigits(text));
  const steps = match && scaled(match[1] ?? "", match[2] ?? "", TAX_DECIMALS);
  return steps === null ? null : steps / TAX_STEPS_PER_PERCENT;
}

/** Reads `48`, `48.00`, `1,000` or `1 000`. Null for anything that is not a whole number. */
export function parseQuantity(text: string): number | null {
  if (text.length > MAX_NUMBER_LENGTH) return null;
  const digits = ungrouped(plainDigits(text).replace(/[.,]00?$/, ""));
  return digits ? Number(digits) : null;
}

function split(cents: bigint | number): { negative: boolean; whole: bigint; fraction: string } {
  const negative = cents < 0;
  const size = negative ? -BigInt(cents) : BigInt(cents);
  return { negative, whole: size / 100n, fraction: String(size % 100n).padStart(2, "0") };
}

/** An amount with no symbol or grouping, for a field or a spreadsheet. */
export function centsText(cents: bigint | number, decimalSeparator: MoneyFormat["decimalSeparator"]): string {
  const { negative, whole, fraction } = split(cents);
  return `${negative ? "-" : ""}${whole}${decimalSeparator}${fraction}`;
}

export function percentText(percent: number, decimalSeparator: MoneyFormat["decimalSeparator"]): string {
  return String(percent).replace(".", decimalSeparator);
}

const formatters = new Map<string, Intl.NumberFormat>();

function formatterFor({ locale, currency }: MoneyFormat): Intl.NumberFormat {
  const key = `${locale} ${currency}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style: "currency",
      currency,
      numberingSystem: "latn",
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    });
  formatters.set(key, formatter);
  return formatter;
}

/** Hermes formats only floats, so the whole units go through Intl and the cents are written in afterward. */
export function formatCents(cents: bigint | number, format: MoneyFormat): string {
  const { negative, whole, fraction } = split(cents);
  return formatterFor(format)
    .format(negative ? -Number(whole) : Number(whole))
    .replace(/\p{Nd}{2}(?=\P{Nd}*$)/u, fraction);
}
