const SHORTEST_WHOLE_NUMBER = 7;

/** Contacts and mail apps wrap what is copied from them in invisible marks of direction. */
export const withoutHiddenMarks = (text: string): string =>
  text.replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, "").trim();

/** The address in what a mail app copies: `Ana <ana@example.com>;` or `mailto:ana@example.com`. */
export const bareEmail = (text: string): string =>
  withoutHiddenMarks(text)
    .replace(/[.,;]$/, "")
    .replace(/^[^<@]*<([^<>]+)>$/, "$1")
    .replace(/^mailto:/i, "");

/** The first number to dial, without its punctuation, extension or any note. Null when there is none. */
export function phoneLink(phone: string): string | null {
  // In +44 (0)20 the zero is dialed only from inside the country.
  const plain = phone.replace(/(\+\d+\s*)\(0\)/, "$1").replace(/\(([+\d\s]+)\)/g, "$1");
  const written = /\+?\d[\d\s.\-/\u2010-\u2015]*/.exec(plain)?.[0] ?? "";
  // A slash comes after an area code, or between two numbers.
  const [first = "", second = ""] = written.replace(/[^\d+/]/g, "").split("/");
  const number = first.replace("+", "").length < SHORTEST_WHOLE_NUMBER ? first + second : first;
  return number.length >= 3 ? `tel:${number}` : null;
}

/** Escaped, so that nothing typed in the address can add a recipient or a body. */
export function emailLink(email: string, subject: string): string {
  const address = email.trim().split("@").map(encodeURIComponent).join("@");
  return `mailto:${address}?subject=${encodeURIComponent(subject)}`;
}
