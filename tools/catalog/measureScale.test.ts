import { execFileSync } from "node:child_process";

import { allHats } from "@/catalog/hats";

test("a 3 in patch measures 3 in against the modeled hat, within 5%, on every front view", () => {
  // In a process of its own, since modeling is several times slower inside Jest's sandbox.
  const scales = execFileSync(process.execPath, [
    "--no-warnings",
    "--import=tsx",
    `${__dirname}/measureScale.ts`,
  ])
    .toString()
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(new Set(scales.map(({ construction }) => `${construction}/front`))).toEqual(
    new Set(allHats().map(({ cover }) => cover.views.front.image)),
  );
  const wrong = scales.filter(
    ({ acrossIn, downIn, drift }) =>
      !(Math.abs(acrossIn / 3 - 1) <= 0.05 && Math.abs(downIn / 1.5 - 1) <= 0.05 && drift <= 0.01),
  );
  expect(wrong).toEqual([]);
}, 300_000);
