import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, open, readdir, readFile, rename, writeFile } from "node:fs/promises";
import path from "node:path";

import { z } from "zod";

import { type Feedback, feedbackSchema, idempotencyKeySchema } from "@/model/feedback";
import { timestampSchema } from "@/model/fields";

const receivedSchema = feedbackSchema.extend({ receivedAt: timestampSchema });

export type ReceivedFeedback = z.infer<typeof receivedSchema>;

/** One file a message, named by its key, so a repeat is seen even after a restart. Resolved means on disk. */
export async function storeMessage(folder: string, key: string, feedback: Feedback): Promise<void> {
  const file = path.join(folder, `${key.toLowerCase()}.json`);
  if (existsSync(file)) return;
  const received: ReceivedFeedback = { ...feedback, receivedAt: new Date().toISOString() };
  const partial = path.join(folder, `${randomUUID()}.partial`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(partial, JSON.stringify(received), { flush: true, mode: 0o600 });
  await rename(partial, file);
  await flushFolder(folder);
}

/** A rename survives a power cut only once its folder is flushed, which Windows has no call for. */
async function flushFolder(folder: string): Promise<void> {
  if (process.platform === "win32") return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Every message, oldest first. */
export async function readMessages(folder: string): Promise<ReceivedFeedback[]> {
  const messages: ReceivedFeedback[] = [];
  for (const name of existsSync(folder) ? await readdir(folder) : []) {
    if (!idempotencyKeySchema.safeParse(path.basename(name, ".json")).success) continue;
    messages.push(receivedSchema.parse(JSON.parse(await readFile(path.join(folder, name), "utf8"))));
  }
  return messages.sort((a, b) => a.receivedAt.localeCompare(b.receivedAt));
}
