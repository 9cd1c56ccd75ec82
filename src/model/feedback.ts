import { z } from "zod";

import { timestampSchema } from "./fields";

export const MAX_FEEDBACK_LENGTH = 4000;

const emailSchema = z.email("Enter an email like name@shop.com, or leave it empty").max(254);

/** All that is ever sent. The form, the outbox and the server check it with this one schema. */
export const feedbackSchema = z.strictObject({
  message: z
    .string()
    .trim()
    .min(1, "Write a message first")
    .max(MAX_FEEDBACK_LENGTH, `Keep it to ${MAX_FEEDBACK_LENGTH} characters`),
  email: emailSchema.optional(),
});

/** The form's fields, where an empty email means none. */
export const feedbackFormSchema = feedbackSchema.extend({
  email: z
    .string()
    .trim()
    .transform((email) => email || undefined)
    .pipe(emailSchema.optional()),
});

/** The same on every attempt at one message, so that a retry after a time-out makes no duplicate. */
export const idempotencyKeySchema = z.uuid();

export const queuedFeedbackSchema = z.object({
  id: idempotencyKeySchema,
  feedback: feedbackSchema,
  createdAt: timestampSchema,
});

/** What the endpoint answers. Anything else, such as a Wi-Fi sign-in page, did not come from it. */
export const feedbackReplySchema = z.discriminatedUnion("result", [
  z.object({ result: z.literal("sent") }),
  z.object({ result: z.literal("refused"), reason: z.string() }),
]);

export type Feedback = z.infer<typeof feedbackSchema>;
export type FeedbackReply = z.infer<typeof feedbackReplySchema>;
export type FeedbackResult = FeedbackReply["result"] | "queued";
