import { parseArgs } from "node:util";

import { z } from "zod";

import { ANGLES } from "@/model/hat";

import { bakeViews } from "./bakeViews";

const { values, positionals } = parseArgs({
  options: { draft: { type: "boolean" }, angle: { type: "string", multiple: true } },
  allowPositionals: true,
});

void bakeViews({
  only: positionals.length ? positionals : undefined,
  angles: z.array(z.enum(ANGLES)).optional().parse(values.angle),
  fullPx: values.draft ? 640 : undefined,
});
