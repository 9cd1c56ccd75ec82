const SLICE_MS = 30;

let resumedAt = 0;

/** Awaited between the steps of long work. Once a slice of time is used up, it lets the screen draw and take touches. */
export async function pause(): Promise<void> {
  if (performance.now() - resumedAt < SLICE_MS) return;
  await new Promise((resume) => setTimeout(resume, 0));
  resumedAt = performance.now();
}
