import { getConnInfo } from "@hono/node-server/conninfo";
import { type Context, Hono } from "hono";
import { rateLimiter } from "hono-rate-limiter";
import { bodyLimit } from "hono/body-limit";
import { cors } from "hono/cors";
import { z } from "zod";

import { type FeedbackReply, feedbackSchema, idempotencyKeySchema } from "@/model/feedback";

import { storeMessage } from "./inbox";
import type { ServerOptions } from "./options";

/** Holds the longest message even when JSON spends six bytes on each character. */
const MAX_BODY_BYTES = 32 * 1024;
const HOUR_MS = 60 * 60 * 1000;

function refuse(context: Context, status: 400 | 413 | 429, reason: string): Response {
  return context.json({ result: "refused", reason } satisfies FeedbackReply, status);
}

/** A proxy appends the address it saw; whatever comes before that is the sender's own claim. */
function senderAddress(context: Context, behindProxy: boolean): string {
  const forwarded = behindProxy ? context.req.header("X-Forwarded-For")?.split(",").at(-1) : undefined;
  return forwarded?.trim() ?? getConnInfo(context).remote.address ?? "unknown";
}

export function feedbackApp(options: ServerOptions): Hono {
  const app = new Hono();
  app.use(
    cors({
      origin: options.FEEDBACK_ORIGIN,
      allowMethods: ["POST"],
      allowHeaders: ["Content-Type", "Idempotency-Key"],
    }),
  );
  app.get("/health", (context) => context.text("ok"));
  app.post(
    "/feedback",
    rateLimiter({
      windowMs: HOUR_MS,
      limit: options.FEEDBACK_PER_HOUR,
      keyGenerator: (context) => senderAddress(context, options.FEEDBACK_BEHIND_PROXY),
      handler: (context) => refuse(context, 429, "Too many messages from this address."),
    }),
    bodyLimit({
      maxSize: MAX_BODY_BYTES,
      onError: (context) => refuse(context, 413, `The body is over ${MAX_BODY_BYTES} bytes.`),
    }),
    async (context) => {
      const key = idempotencyKeySchema.safeParse(context.req.header("Idempotency-Key"));
      if (!key.success) return refuse(context, 400, "The Idempotency-Key header must be a UUID.");
      const feedback = feedbackSchema.safeParse(await context.req.json().catch(() => undefined));
      if (!feedback.success) return refuse(context, 400, z.prettifyError(feedback.error));
      await storeMessage(options.FEEDBACK_DIR, key.data, feedback.data);
      return context.json({ result: "sent" } satisfies FeedbackReply, 201);
    },
  );
  return app;
}
