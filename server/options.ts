import { z } from "zod";

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  FEEDBACK_DIR: z.string().min(1).default("feedback"),
  FEEDBACK_PER_HOUR: z.coerce.number().int().positive().default(30),
  FEEDBACK_ORIGIN: z.string().default("*"),
  FEEDBACK_BEHIND_PROXY: z.stringbool().default(false),
});

export type ServerOptions = z.infer<typeof environmentSchema>;

/** The server's settings. A bad value stops the command, naming the variable. */
export function readOptions(environment: Record<string, string | undefined>): ServerOptions {
  const parsed = environmentSchema.safeParse(environment);
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  return parsed.data;
}
