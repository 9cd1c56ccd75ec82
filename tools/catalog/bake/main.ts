import { parseArgs } from "node:util";

import { bakeViews } from "./bakeViews";

const { values, positionals } = parseArgs({
  options: { draft: { type: "boolean" } },
  allowPositionals: true,
});

void bakeViews({
  only: positionals.length ? positionals : undefined,
  fullPx: values.draft ? 640 : undefined,
});
