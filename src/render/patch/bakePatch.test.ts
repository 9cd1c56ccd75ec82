import { Skia } from "@shopify/react-native-skia";

import { FONTS } from "@/model/fonts";
import { newPatch } from "@/model/newMockup";
import { MATERIALS } from "@/model/patch";
import { images } from "@/platform/images";
import { loadFont } from "@/render/lettering/font";
import { missingCharacters } from "@/render/lettering/letters";
import { textBox } from "@/render/lettering/text";
import { imageOf, paintPixels, pixelsOf } from "@/render/logo/raster";

import { bakePatch } from "./bakePatch";
import { drawLogo, loadLogo } from "./logo";

async function redLogo(pixels) {
  const fileUri = await images.put(imageOf(pixels).encodeToBytes(), "png");
  const visible = { x: 0, y: 0, width: pixels.width, height: pixels.height };
  const pose = { scale: 0.8, x: 0.5, y: 0.5, rotation: 0 };
  return { fileUri, visible, mode: "colorize", tint: "#ff0000", threshold: 0.5, invert: false, ...pose };
}

test("colorize gives every visible pixel the tint and keeps its alpha", async () => {
  const data = Uint8Array.of(0, 90, 200, 255, 255, 255, 255, 128, 0, 0, 0, 7, 9, 9, 9, 0);
  const logo = await loadLogo(await redLogo({ width: 4, height: 1, data }));
  const drawn = paintPixels(4, 1, (canvas) => drawLogo(canvas, logo, logo.layer.visible));
  expect(Array.from(drawn.data)).toEqual([255, 0, 0, 255, 255, 0, 0, 128, 255, 0, 0, 7, 0, 0, 0, 0]);
});

test.each(MATERIALS)("a red logo reads red on %s, and its clear part shows the patch", async (material) => {
  const leftHalf = paintPixels(32, 32, (canvas) =>
    canvas.drawRect(Skia.XYWHRect(0, 0, 16, 32), Skia.Paint()),
  );
  const blank = newPatch({ id: "a", now: "2027-01-01T00:00:00Z" });
  const look = { material, widthIn: 1.5, heightIn: 1.5, fillColor: "#0000ff", logo: await redLogo(leftHalf) };
  const { image } = await bakePatch({ ...blank, ...look }, { scale: 1, pxPerIn: 40 });
  const { data, width } = pixelsOf(image);
  const at = (x) => Array.from(data.slice((32 * width + x) * 4, (32 * width + x) * 4 + 3));
  expect(at(20).map((channel) => channel > 110)).toEqual([true, false, false]);
  expect(at(44).map((channel) => channel > 110)).toEqual([false, false, true]);
});

test.each(FONTS)("$name has accented letters and names an emoji as missing", async ({ id }) => {
  const font = await loadFont(id);
  const content = "Peña Łódź Nguyễn 🧢";
  expect(missingCharacters(content, font)).toEqual(["🧢"]);
  expect(
    textBox({ content, size: 0.2, arch: 0.5, letterSpacing: 0, outline: null }, font).width,
  ).toBeGreaterThan(1);
});
