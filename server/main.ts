import path from "node:path";

import { serve } from "@hono/node-server";

import { feedbackApp } from "./app";
import { readOptions } from "./options";

const options = readOptions(process.env);

serve({ fetch: feedbackApp(options).fetch, hostname: options.HOST, port: options.PORT }, ({ port }) => {
  console.log(`Taking feedback at http://${options.HOST}:${port}/feedback`);
  console.log(`Messages are kept in ${path.resolve(options.FEEDBACK_DIR)}`);
});
