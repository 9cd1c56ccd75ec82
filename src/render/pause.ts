const SLICE_MS = 30;

/** When work last took the thread, or null once the thread has been let go. */
let sliceStart: number | null = null;

function startSlice(): void {
  sliceStart = performance.now();
  setTimeout(() => (sliceStart = null), 0);
}

/**
 * Awaited before and between the steps of long work. Once a slice of time is used up, it lets the screen draw and
 * take touches. Work that is done within one slice never waits.
 */
export async function pause(): Promise<void> {
  if (sliceStart === null) return startSlice();
  if (performance.now() - sliceStart < SLICE_MS) return;
  await new Promise((resume) => setTimeout(resume, 0));
  startSlice();
}
