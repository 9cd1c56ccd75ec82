import { getLocales } from "expo-localization";

import { formatMoment } from "@/model/calendarDate";
import type { Counts } from "@/store/backup/shelves";

export const momentText = (at: string): string => formatMoment(at, getLocales()[0].languageTag);

export const formatCount = (count: number): string => count.toLocaleString(getLocales()[0].languageTag);

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** "8 mockups and 40 orders", leaving out what there is none of. */
export function contentsText({ mockups, patches, orders }: Counts): string {
  const kinds = [
    mockups && counted(mockups, "mockup"),
    patches && counted(patches, "patch", "patches"),
    orders && counted(orders, "order"),
  ].filter(Boolean);
  return kinds.join(", ").replace(/, (?!.*, )/, " and ") || "settings only";
}
