/** The number to dial, without its punctuation, extension or any note after it. Null when there is none. */
export function phoneLink(phone: string): string | null {
  const number = /\+?[\d(][\d\s().\-/\u2010-\u2015]*/.exec(phone)?.[0].replace(/[^\d+]/g, "") ?? "";
  return number.length >= 3 ? `tel:${number}` : null;
}

/** Escaped, so that nothing typed in the address can add a recipient or a body. */
export function emailLink(email: string, subject: string): string {
  const address = email.trim().split("@").map(encodeURIComponent).join("@");
  return `mailto:${address}?subject=${encodeURIComponent(subject)}`;
}
