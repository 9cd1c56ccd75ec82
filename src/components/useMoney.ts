import { useMemo } from "react";

import { formatDay } from "@/model/calendarDate";
import { formatCents, type MoneyFormat } from "@/model/money";
import { moneyFormat } from "@/platform/locale";
import { useSetting } from "@/store/settings";

export interface Money extends MoneyFormat {
  /** A dash for an amount that is not known. */
  amount(this: void, cents: bigint | number | undefined): string;
  day(this: void, date: string): string;
}

/** Amounts and days as this device and shop write them. */
export function useMoney(): Money {
  const currency = useSetting("currency");
  return useMemo(() => {
    const format = moneyFormat(currency);
    return {
      ...format,
      amount: (cents) => (cents === undefined ? "—" : formatCents(cents, format)),
      day: (date) => formatDay(date, format.locale),
    };
  }, [currency]);
}
