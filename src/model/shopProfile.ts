import { z } from "zod";

import { percentText, type MoneyFormat } from "./money";
import { taxField } from "./orderForm";
import { type Settings, shopSettingsSchema } from "./settings";

/** What fits at the head and foot of a proof or an invoice. */
const text = (maxLength: number): z.ZodString =>
  z.string().trim().max(maxLength, `Keep it to ${maxLength} characters`);

export const shopProfileSchema = shopSettingsSchema
  .pick({ shopLogoUri: true, currency: true, units: true })
  .extend({
    shopName: text(80),
    shopContact: text(300),
    defaultTaxPercent: taxField,
    terms: text(2000),
  });

export type ShopProfileForm = z.input<typeof shopProfileSchema>;

export function shopProfileForm(
  settings: Settings,
  separator: MoneyFormat["decimalSeparator"],
): ShopProfileForm {
  const { shopName, shopContact, shopLogoUri, currency, units, defaultTaxPercent, terms } = settings;
  const tax = defaultTaxPercent === 0 ? "" : percentText(defaultTaxPercent, separator);
  return { shopName, shopContact, shopLogoUri, currency, units, defaultTaxPercent: tax, terms };
}

/** The contact details, which are typed a line each, on one line. */
export const contactLine = (contact: string): string => contact.trim().replace(/\s*\n\s*/g, " · ");

/** Hermes has no Intl.DisplayNames. A currency that is not here is had by following the device. */
export const CURRENCY_NAMES: Record<string, string> = {
  USD: "US dollar",
  CAD: "Canadian dollar",
  AUD: "Australian dollar",
  NZD: "New Zealand dollar",
  GBP: "British pound",
  EUR: "Euro",
  MXN: "Mexican peso",
  BRL: "Brazilian real",
  CZK: "Czech koruna",
  DKK: "Danish krone",
  HKD: "Hong Kong dollar",
  INR: "Indian rupee",
  JPY: "Japanese yen",
  NOK: "Norwegian krone",
  PHP: "Philippine peso",
  PLN: "Polish złoty",
  SGD: "Singapore dollar",
  ZAR: "South African rand",
  SEK: "Swedish krona",
  CHF: "Swiss franc",
  AED: "UAE dirham",
};
