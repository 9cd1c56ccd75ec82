import { images } from "@/platform/images";
import { imageOf, paintPixels } from "@/render/logo/raster";

import { drawLogo, loadLogo } from "./logo";

async function logoOf(width, height, pixelAt, look = {}) {
  const data = new Uint8Array(width * height * 4);
  for (let cell = 0; cell < width * height; cell++)
    data.set(pixelAt(cell % width, Math.floor(cell / width)), cell * 4);
  const fileUri = await images.put(imageOf({ width, height, data }).encodeToBytes(), "png");
  const plain = {
    mode: "original",
    tint: null,
    threshold: 0.5,
    invert: false,
    scale: 1,
    x: 0.5,
    y: 0.5,
    rotation: 0,
  };
  return loadLogo({ fileUri, visible: { x: 0, y: 0, width, height }, ...plain, ...look });
}

function drawn(logo, width, height) {
  const { data } = paintPixels(width, height, (canvas) =>
    drawLogo(canvas, logo, { x: 0, y: 0, width, height }),
  );
  return Array.from({ length: width * height }, (_, cell) => Array.from(data.slice(cell * 4, cell * 4 + 4)));
}

test.each([
  ["#ff0000", [255, 0, 0]],
  ["#1f8ac7", [31, 138, 199]],
])(
  "acceptance 4: colorize gives every visible pixel %s, and keeps each of the 256 alphas",
  async (tint, rgb) => {
    const colors = [
      [0, 0, 0],
      [255, 255, 255],
      [0, 90, 200],
      [250, 200, 10],
    ];
    const logo = await logoOf(256, colors.length, (x, y) => [...colors[y], x], { mode: "colorize", tint });
    expect(drawn(logo, 256, colors.length)).toEqual(
      colors.flatMap(() =>
        Array.from({ length: 256 }, (_, alpha) => (alpha === 0 ? [0, 0, 0, 0] : [...rgb, alpha])),
      ),
    );
  },
);

test("only the visible part is drawn", async () => {
  const visible = { x: 2, y: 1, width: 2, height: 1 };
  const logo = await logoOf(5, 3, (x, y) => [x * 50, y * 50, 0, 255], { visible });
  expect(drawn(logo, 2, 1)).toEqual([
    [100, 50, 0, 255],
    [150, 50, 0, 255],
  ]);
});

test.each([700, 2800])(
  "fine white lines %i px wide shrink to an even tone, with no dark fringe",
  async (width) => {
    const logo = await logoOf(width, width / 14, (x) => (x % 7 === 0 ? [255, 255, 255, 255] : [0, 0, 0, 0]));
    for (const [red, , , alpha] of drawn(logo, 28, 2)) {
      expect(Math.abs(alpha - 255 / 7)).toBeLessThan(8);
      expect(red).toBeGreaterThan(245);
    }
  },
);
