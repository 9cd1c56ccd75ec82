import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** The day that a moment falls on where the device is, as `2027-02-21`. */
export const calendarDate = (moment: Date | string): string => lightFormat(new Date(moment), "yyyy-MM-dd");

/** Local noon, which exists and is on that day in every time zone, clock changes included. */
export const noonOf = (date: string): Date => parseISO(`${date}T12:00`);

const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDay(date: string, locale: string): string {
  const formatter =
    formatters.get(locale) ??
    new Intl.DateTimeFormat(locale, { year: "numeric", month: "short", day: "numeric", timeZone: "UTC" });
  formatters.set(locale, formatter);
  return formatter.format(new Date(`${date}T12:00:00Z`));
}

/** The day and time of day where the device is. */
export const formatMoment = (moment: string, locale: string): string =>
  new Date(moment).toLocaleString(locale, {
    year: "numeric",
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
  });
