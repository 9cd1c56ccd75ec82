import { LRUCache } from "lru-cache";

import { imageDataUri } from "@/model/imageDataUri";

export type DrawImage = () => Promise<Uint8Array>;

interface Request {
  key: string;
  draw: DrawImage;
  deliver(this: void, uri: string | null): void;
}

// In characters. A hat's card takes about 25,000, and a patch's tile up to five times that.
const uris = new LRUCache<string, string>({ maxSize: 8_000_000, sizeCalculation: (uri) => uri.length });
const waiting = new Set<Request>();
let working = false;
let holds = 0;

export const drawnUri = (key: string): string | undefined => uris.get(key);

async function drawWaiting(): Promise<void> {
  working = true;
  for (const request of waiting) {
    // A turn of the event loop between pictures lets touches and scrolling through.
    await new Promise((resolve) => setTimeout(resolve));
    if (holds > 0) break;
    if (!waiting.has(request)) continue;
    const uri = uris.get(request.key) ?? (await request.draw().then(imageDataUri, () => null));
    if (uri !== null) uris.set(request.key, uri);
    if (waiting.delete(request)) request.deliver(uri);
  }
  working = false;
}

/** Queues a picture, and returns how to take the request back. `deliver` gets null when it cannot be drawn. */
export function requestDrawn(request: Request): () => void {
  waiting.add(request);
  if (!working) void drawWaiting();
  return () => waiting.delete(request);
}

/** Keeps the queue waiting, so that something more urgent has the thread to itself, and returns how to let it go. */
export function holdDrawn(): () => void {
  holds++;
  return () => {
    holds--;
    if (!working) void drawWaiting();
  };
}
