import { LOGO_PROBLEMS, MAX_LOGO_PX } from "@/model/logoFile";
import { fitWithin } from "@/model/pixels";
import type { LogoVerdict } from "@/render/logo/importLogo";

import { withRenderPage } from "../harness/renderPage";
import { runCommand, samplesFromCommandLine, type Sample } from "./folder";
import type * as Page from "./page";

function judge({ logo: expected, width, height }: Sample, verdict: LogoVerdict): [boolean, string] {
  if ("problem" in verdict)
    return [expected === "reject", `reject: ${LOGO_PROBLEMS[verdict.problem].message}`];
  const size = `${verdict.logo.width} x ${verdict.logo.height}`;
  const rightSize = !width || !height || fitWithin({ width, height }, MAX_LOGO_PX).join(" x ") === size;
  return [expected === "accept" && rightSize, `accept: ${size} px`];
}

runCommand(async () => {
  const samples = samplesFromCommandLine("check:logos");
  let right = 0;
  await withRenderPage<typeof Page>(require.resolve("./page"), async (page) => {
    for (const sample of samples) {
      const [asExpected, outcome] = judge(sample, await page.importLogo(sample.read()));
      if (asExpected) right++;
      console.log(`${asExpected ? "ok   " : "WRONG"} ${sample.path}  ${outcome}`);
    }
  });
  console.log(`${right} of ${samples.length} files got their expected verdict.`);
  return right === samples.length;
});
