import { findHat } from "@/catalog/hats";
import { designChanges } from "@/model/design";
import { withHat } from "@/model/edits";
import { withLineupHat, withMainHat, withoutLineupHat } from "@/model/lineup";
import { versionSummary } from "@/model/versions";

import { sampleMockup } from "../../tools/shop/sampleRecords";
import { lineupOf, overhangsHat } from "./lineup";
import { madePatches } from "./surfaces";

const trucker = (colorwayId) => ({ hatModelId: "richardson-112", colorwayId });
const BEANIE = { hatModelId: "yp-classics-1501kc", colorwayId: "gold" };
const MOCKUP = { ...sampleMockup(0), placements: {}, lineup: [trucker("navy"), trucker("loden")] };
const colorways = (mockup) => lineupOf(mockup).map(({ colorwayId }) => colorwayId);
const widths = (mockup) => lineupOf(mockup).map((worn) => madePatches(worn).map(({ widthIn }) => widthIn));

test("a lineup has each hat once, and at most twelve", () => {
  expect(colorways(withLineupHat(MOCKUP, trucker("navy")))).toEqual(["heather-grey_black", "navy", "loden"]);
  expect(colorways(withoutLineupHat(MOCKUP, trucker("navy")))).toEqual(["heather-grey_black", "loden"]);
  expect(colorways(withMainHat(MOCKUP, trucker("loden")))).toEqual(["loden", "navy", "heather-grey_black"]);
  expect(colorways(withHat(MOCKUP, trucker("navy")))).toEqual(["navy", "loden"]);
  const all = findHat("richardson-112").colorways.map(({ id }) => trucker(id));
  expect(colorways(all.reduce(withLineupHat, MOCKUP))).toHaveLength(12);
});

test("the patch is one size on every hat, and a hat that is too small for it says so", () => {
  const tall = { ...MOCKUP, patch: { ...MOCKUP.patch, widthIn: 3.5, heightIn: 3.5 }, lineup: [BEANIE] };
  const [onTrucker, onBeanie] = widths(tall);
  expect(madePatches(withHat(tall, BEANIE))[0].widthIn).toBeLessThan(onTrucker[0]);
  expect(onBeanie).toEqual(onTrucker);
  expect(lineupOf(tall).map(overhangsHat)).toEqual([false, true]);
});

test("a patch on a photo keeps its size on catalog hats", () => {
  expect(widths({ ...sampleMockup(0, { photo: "photo.jpg" }), lineup: [BEANIE] })).toEqual([[2.7], [2.7]]);
});

test("a version says what changed, or which one it goes back to", () => {
  const first = { ...MOCKUP, version: 1 };
  const second = {
    ...first,
    version: 2,
    lineup: [],
    patch: { ...first.patch, stitchType: "double", presetId: "oval" },
  };
  expect(designChanges(first, { ...first, title: "Other", patch: { ...first.patch, id: "other" } })).toEqual(
    [],
  );
  expect(versionSummary(second, [first])).toBe("Changed: lineup, shape, stitching");
  expect(versionSummary({ ...second, version: 9 }, [first])).toMatch(/since version 1$/);
  expect(versionSummary({ ...first, version: 3 }, [second, first])).toBe("Same as version 1");
});
