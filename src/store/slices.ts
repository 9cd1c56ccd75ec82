import type { IdRange } from "@/platform/database.types";

const SLICE_MS = 12;

/** Gives a function to await inside a long loop. It lets the screen draw once a slice of time is used up. */
export function pacer(): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Math.abs(Date.now() - sliceStart) < SLICE_MS) return;
    await new Promise((resume) => setTimeout(resume, 0));
    sliceStart = Date.now();
  };
}

/** Reads a whole collection a page at a time. `visit` starts in the same turn as its page arrives. */
export async function forEachPage<Row extends { id: string }>(
  limit: number,
  read: (range: IdRange) => Promise<Row[]>,
  visit: (page: Row[]) => Promise<void> | void,
): Promise<void> {
  const pace = pacer();
  for (let after = ""; ;) {
    const page = await read({ after, limit });
    const last = page.at(-1);
    if (!last) return;
    await visit(page);
    if (page.length < limit) return;
    after = last.id;
    await pace();
  }
}
