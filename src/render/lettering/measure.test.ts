import { checkPatch } from "@/model/checks";
import { fontsOf, withLayout } from "@/model/layoutEdits";
import { CLASSIC, LAYOUTS } from "@/model/layouts";
import { starterMockup } from "@/model/newMockup";
import { measureArt } from "@/render/logo/measureArt";

import { loadFont } from "./font";
import { measureIn } from "./measure";

const starter = starterMockup(
  { id: "m", now: "2026-01-01T00:00:00.000Z" },
  { hatModelId: "hat", colorwayId: "black" },
).patch;

async function laidOut(layout) {
  const fonts = new Map(await Promise.all(fontsOf(layout).map(async (id) => [id, await loadFont(id)])));
  return withLayout(starter, layout, null, (text) => measureIn(fonts.get(text.font), text));
}

test("the patch that a mockup opens with, unmeasured, is the Classic layout in its real fonts", async () => {
  expect(await laidOut(CLASSIC)).toEqual(starter);
});

test.each(LAYOUTS)("the $name layout can be made as it is", async (layout) => {
  const patch = await laidOut(layout);
  const layers = await measureArt(patch, 1);
  expect(checkPatch({ patch, scale: 1, angle: "front", hatStyle: "trucker", layers, units: "in" })).toEqual(
    [],
  );
});
