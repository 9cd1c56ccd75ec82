import { getLocales } from "expo-localization";

import type { MoneyFormat } from "@/model/money";

/** Browsers name a region and no currency, so the common ones are looked up here. */
const REGIONS_BY_CURRENCY = {
  EUR: "AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK",
  AUD: "AU",
  BRL: "BR",
  CAD: "CA",
  CHF: "CH",
  CZK: "CZ",
  DKK: "DK",
  GBP: "GB",
  INR: "IN",
  JPY: "JP",
  MXN: "MX",
  NOK: "NO",
  NZD: "NZ",
  PLN: "PL",
  SEK: "SE",
  ZAR: "ZA",
};

function currencyOf(region: string | null): string | undefined {
  return Object.entries(REGIONS_BY_CURRENCY).find(([, regions]) => region && regions.includes(region))?.[0];
}

/** The device's way with money, in the shop's currency where it has chosen one. */
export function moneyFormat(shopCurrency: string | null): MoneyFormat {
  const [device] = getLocales();
  return {
    locale: device.languageTag,
    currency: shopCurrency ?? device.currencyCode ?? currencyOf(device.regionCode) ?? "USD",
    decimalSeparator: device.decimalSeparator === "," ? "," : ".",
  };
}
