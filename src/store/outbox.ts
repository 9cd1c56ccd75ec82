import type { Feedback, FeedbackResult } from "@/model/feedback";
import { buildConfig } from "@/platform/buildConfig";
import { type FeedbackSink, httpSink, localSink } from "@/platform/feedback";
import { newId, nowIso } from "@/platform/ids";
import { createQueue } from "@/platform/queue";

import { commit, put, remove } from "./commit";
import { readIntactRecord, readRows } from "./records";

const configuredSink = buildConfig.feedbackUrl ? httpSink(buildConfig.feedbackUrl) : localSink();
const inTurn = createQueue();

/** Resolves with the message's id once it is safe on the device. */
export async function queueFeedback(feedback: Feedback): Promise<string> {
  const id = newId();
  await commit([put("outbox", { id, feedback, createdAt: nowIso() })]);
  return id;
}

/**
 * Offers the queued messages to the endpoint, oldest first, and gives what became of each by its id. One that the
 * endpoint answers for leaves the outbox, refused or not; the first that it does not answer for ends the round.
 */
export function flushOutbox(sink: FeedbackSink = configuredSink): Promise<Map<string, FeedbackResult>> {
  return inTurn(async () => {
    const results = new Map<string, FeedbackResult>();
    for (const { id } of [...(await readRows("outbox"))].reverse()) {
      const queued = await readIntactRecord("outbox", id);
      if (!queued) continue;
      const result = await sink.send(queued.feedback, id);
      results.set(id, result);
      if (result === "queued") break;
      await commit([remove("outbox", id)]);
    }
    return results;
  });
}
