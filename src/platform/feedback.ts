import { type Feedback, feedbackReplySchema, type FeedbackResult } from "@/model/feedback";

export interface FeedbackSink {
  /** Never rejects: whatever stops a message from reaching the endpoint is "queued". */
  send(feedback: Feedback, idempotencyKey: string): Promise<FeedbackResult>;
}

/** A proxy in front of the endpoint refuses with these too, in words of its own. */
const REFUSALS = [400, 413, 422, 429];

export function httpSink(url: string, timeoutMs = 10_000): FeedbackSink {
  return {
    async send(feedback, idempotencyKey) {
      const request = new AbortController();
      const timer = setTimeout(() => request.abort(), timeoutMs);
      try {
        const response = await fetch(url, {
          method: "POST",
          headers: { "Content-Type": "application/json", "Idempotency-Key": idempotencyKey },
          body: JSON.stringify(feedback),
          credentials: "omit",
          signal: request.signal,
        });
        if (REFUSALS.includes(response.status)) return "refused";
        return response.status >= 500 ? "queued" : feedbackReplySchema.parse(await response.json()).result;
      } catch {
        return "queued";
      } finally {
        clearTimeout(timer);
      }
    },
  };
}

/** For tests and builds with no endpoint. Nobody receives these messages, so they stay queued. */
export function localSink(): FeedbackSink & { calls: Feedback[] } {
  const calls: Feedback[] = [];
  return {
    calls,
    async send(feedback) {
      calls.push(feedback);
      return "queued";
    },
  };
}
