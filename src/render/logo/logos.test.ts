import sharp from "sharp";

import { newPatch } from "@/model/newMockup";
import { contains } from "@/model/polygon";
import { images } from "@/platform/images";

import { logoContour } from "./contour";
import { importLogo } from "./importLogo";
import { openCutout } from "./removeBackground";

const drawn = (body, width = 80, height = 60) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`),
  );
const bytesOf = async (image) => new Uint8Array(await image.toBuffer());
const png = (...picture) => bytesOf(drawn(...picture).png());
const bar = (fill) => `<rect x="10" y="20" width="50" height="30" fill="${fill}"/>`;
const rgba = (bytes) => sharp(bytes).ensureAlpha().raw().toBuffer();

describe("the upload rules", () => {
  test("a logo is measured by its visible part, in any kind of transparent PNG", async () => {
    for (const options of [{}, { palette: true }, { progressive: true }]) {
      const { logo } = await importLogo(await bytesOf(drawn(bar("black")).png(options)));
      expect(logo.visible).toEqual({ x: 10, y: 20, width: 50, height: 30 });
    }
  });

  test("each kind of bad file has its own reason", async () => {
    const good = await png(bar("black"));
    const jpeg = await bytesOf(drawn(bar("red")).jpeg());
    const huge = good.slice();
    huge.set([0, 0, 0x27, 0x10, 0, 0, 0x27, 0x10], 16);
    const text = (words) => new TextEncoder().encode(words);
    const cases = [
      ["hasBackground", jpeg],
      ["hasBackground", await png('<rect width="80" height="60" fill="red"/>')],
      ["vector", text('<svg xmlns="http://www.w3.org/2000/svg"/>')],
      ["vector", text("%PDF-1.7\n")],
      ["notAPicture", text("Here is our logo")],
      ["empty", new Uint8Array()],
      ["truncated", good.subarray(0, -20)],
      ["truncated", jpeg.subarray(0, -20)],
      ["damaged", good.map((byte, at) => (at === good.length - 30 ? byte ^ 1 : byte))],
      ["blank", await png("")],
      ["tooManyPixels", huge],
      ["tooManyBytes", new Uint8Array(51 * 1024 * 1024)],
    ];
    for (const [problem, bytes] of cases) expect(await importLogo(bytes)).toEqual({ problem });
  });

  test("one barely transparent pixel counts, and so does one barely visible", async () => {
    const raw = { width: 4096, height: 75, channels: 4 };
    for (const [ground, odd] of [
      [255, 254],
      [0, 1],
    ]) {
      const data = Buffer.alloc(raw.width * raw.height * 4, ground);
      data[(70 * raw.width + 3001) * 4 + 3] = odd;
      expect(await importLogo(await bytesOf(sharp(data, { raw }).png()))).toHaveProperty("logo");
    }
  });

  test("a file over 4096 px is downscaled with clear corners and no dark fringe", async () => {
    const { logo } = await importLogo(
      await png('<ellipse cx="2500" cy="20" rx="2400" ry="15" fill="white"/>', 5000, 40),
    );
    expect([logo.width, logo.height]).toEqual([4096, 33]);
    const data = await rgba(logo.png);
    expect(data[3]).toBe(0);
    expect(data.filter((red, at) => at % 4 === 0 && data[at + 3] > 20 && red < 240)).toHaveLength(0);
  });

  test.each([
    ["a white logo", bar("white"), [1], []],
    ["a black logo", bar("black"), [0], []],
    ["two colors apart", `${bar("#444")}<rect width="40" height="10" fill="#999"/>`, [0.27, 0.6], []],
    ["a crest", `${bar("#333")}<rect x="20" y="28" width="20" height="14" fill="#ddd"/>`, [0.2], [0.87]],
  ])("%s starts with its drawing kept in one color", async (_, body, inked, bare) => {
    const { threshold, invert } = (await importLogo(await png(body))).logo;
    for (const tone of [...inked, ...bare]) expect(tone > threshold === invert).toBe(inked.includes(tone));
  });
});

test("removing a background leaves no halo, and a tap keeps an enclosed area", async () => {
  const ring = drawn('<circle cx="40" cy="30" r="18" fill="none" stroke="#123a6b" stroke-width="12"/>');
  const cutout = await openCutout(() => bytesOf(ring.flatten({ background: "white" }).jpeg()));
  const result = async (change) => rgba((await cutout.finish({ ...cutout.start, ...change })).logo.png);
  const alphas = (data) => [2, 22, 40].map((x) => data[(30 * 80 + x) * 4 + 3]);
  const plain = await result({});
  expect(alphas(plain)).toEqual([0, 255, 0]);
  expect(plain.filter((red, at) => at % 4 === 0 && plain[at + 3] > 30 && red > 90)).toHaveLength(0);
  expect(alphas(await result({ taps: [{ at: [0.5, 0.5], reach: 0 }] }))).toEqual([0, 255, 255]);
  expect(alphas(await result({ remove: "outside" }))).toEqual([0, 255, 255]);
  cutout.close();
});

test("artwork that fills the picture is kept whole, as a transparent PNG, and a tap removes one part", async () => {
  const scene = drawn(
    '<rect width="40" height="30" fill="#6cf"/><rect y="19" width="40" height="11" fill="#282"/>',
    40,
    30,
  );
  const cutout = await openCutout(() => bytesOf(scene.png()));
  const whole = (await cutout.finish(cutout.start)).logo;
  expect((await importLogo(whole.png)).logo.visible).toEqual({ x: 1, y: 1, width: 40, height: 30 });
  const ground = (await cutout.finish({ ...cutout.start, taps: [{ at: [0.5, 0.2], reach: 0 }] })).logo;
  expect(ground.visible).toEqual({ x: 0, y: 19, width: 40, height: 11 });
  cutout.close();
});

test("the contour joins a logo's parts and keeps the margin", async () => {
  const { logo } = await importLogo(
    await png('<circle cx="20" cy="30" r="15"/><circle cx="60" cy="30" r="15"/>'),
  );
  const pose = { scale: 0.5, x: 0.5, y: 0.5, rotation: 0, mode: "original", tint: null };
  const layer = { ...logo, ...pose, fileUri: await images.put(logo.png, "png") };
  const contour = await logoContour({ ...newPatch({ id: "a", now: "" }), logo: layer }, 0.15);
  expect(Math.max(...contour.map(([x]) => x))).toBeCloseTo(0.9, 1);
  expect([contains(contour, 0, 0), contains(contour, 0, 0.45)]).toEqual([true, false]);
});
