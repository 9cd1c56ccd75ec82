import { readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

const expectedSchema = z.array(
  z.object({
    path: z.string(),
    logo: z.enum(["accept", "reject"]),
    width: z.number().optional(),
    height: z.number().optional(),
  }),
);

export type Sample = z.infer<typeof expectedSchema>[number] & { read(): Uint8Array };

/** The files that `expected.json` lists in the folder named on the command line. */
export function samplesFromCommandLine(command: string): Sample[] {
  const folder = process.argv[2];
  if (!folder) throw new Error(`Usage: npm run ${command} -- FOLDER (a folder with an expected.json)`);
  const root = path.resolve(process.env.INIT_CWD ?? ".", folder);
  const listed = expectedSchema.safeParse(JSON.parse(readFileSync(path.join(root, "expected.json"), "utf8")));
  if (!listed.success) throw new Error(`expected.json is not valid:\n${z.prettifyError(listed.error)}`);
  return listed.data.map((entry) => ({
    ...entry,
    read: () => new Uint8Array(readFileSync(path.join(root, entry.path))),
  }));
}

/** Runs a command that reports whether it passed, and prints a failure as one message. */
export function runCommand(main: () => Promise<boolean>): void {
  main().then(
    (passed) => (process.exitCode = passed ? 0 : 1),
    (error: Error) => {
      console.error(error.message);
      process.exitCode = 2;
    },
  );
}
