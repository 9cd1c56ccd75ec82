import { AlphaType } from "@shopify/react-native-skia";

import { newPatch } from "@/model/newMockup";
import { MATERIALS } from "@/model/patch";
import { pixelsOf } from "@/render/logo/raster";

import { bakePatch } from "./bakePatch";

const LETTER = { id: "letter", content: "I", font: "anton", color: "#ff0000", size: 0.5, x: 0.3, y: 0.5 };
const STRAIGHT = { rotation: 0, arch: 0, letterSpacing: 0, outline: null };

function patchOf(material, text = {}) {
  const blank = newPatch({ id: "a", now: "2027-01-01T00:00:00Z" });
  const plain = { widthIn: 1, heightIn: 0.8, fillColor: "#0000ff", stitchType: "none" };
  return { ...blank, ...plain, material, texts: [{ ...LETTER, ...STRAIGHT, ...text }] };
}

/** Gives the strong channels of the pixel so many inches right of the center. */
async function baked(patch, options = {}) {
  const { image, pxPerIn } = await bakePatch(patch, { scale: 1, pxPerIn: 40, ...options });
  const { data, width, height } = pixelsOf(image, AlphaType.Premul);
  return (xIn) => {
    const at = ((height / 2) * width + Math.floor(width / 2 + xIn * pxPerIn)) * 4;
    return ["r", "g", "b", "a"].filter((_, channel) => data[at + channel] > 110).join("");
  };
}

test.each(MATERIALS)("lettering on %s has its color, and takes a new one", async (material) => {
  const red = await baked(patchOf(material));
  expect([-0.2, 0.2, 0.54].map(red)).toEqual(["ra", "ba", ""]);
  const green = await baked(patchOf(material, { color: "#00ff00" }));
  expect(green(-0.2)).toBe("ga");
});

test.each(["leather", "embroidered"])(
  "%s art is cut off at the edge, but is whole when drawn alone",
  async (material) => {
    const patch = patchOf(material, { x: 0.9, rotation: 90 });
    expect([0, 0.4, 0.54].map(await baked(patch))).toEqual(["ba", "ra", ""]);
    expect([0, 0.4, 0.6].map(await baked(patch, { only: "letter" }))).toEqual(["", "ra", "ra"]);
  },
);

test("a larger placement has its lettering farther out, on a larger sheet", async () => {
  expect([-0.4, -0.2, 0.8].map(await baked(patchOf("embroidered"), { scale: 2 }))).toEqual([
    "ra",
    "ba",
    "ba",
  ]);
});

test.each(["", "   ", "🧢", "."])("a line of only %j is sewn without trouble", async (content) => {
  expect((await baked(patchOf("chenille", { content })))(0.2)).toBe("ba");
});
