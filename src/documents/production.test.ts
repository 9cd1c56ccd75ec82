import { PDFPage } from "@cantoo/pdf-lib";
import sharp from "sharp";

import { checkPatch } from "@/model/checks";
import { FONTS } from "@/model/fonts";
import { withLayout } from "@/model/layoutEdits";
import { LAYOUTS } from "@/model/layouts";
import { newPatch } from "@/model/newMockup";
import { planSheets, sheetFormSchema } from "@/model/sheetLayout";
import { images } from "@/platform/images";
import { loadFont } from "@/render/lettering/font";
import { textBox } from "@/render/lettering/text";
import { importLogo } from "@/render/logo/importLogo";
import { measureArt } from "@/render/logo/measureArt";

import { blackIn, overlap, readPicture } from "../../tools/logos/overlap";
import { cutFile, laserJob, sheetFile } from "./cutFile";
import { engravingPng } from "./engravingPng";
import { vendorSheet } from "./vendorSheet";

const blank = newPatch({ id: "a", now: "" });
const pose = { x: 0.5, y: 0.5, rotation: 0 };
const look = {
  font: "alfa-slab-one",
  color: blank.engraveColor,
  size: 0.25,
  arch: 0,
  letterSpacing: 0,
  outline: null,
};
const lettered = (change) => ({
  ...blank,
  texts: [{ id: "t", content: '<b> & "Co"', ...pose, ...look, ...change }],
});

async function withLogo(patch, stroke = 30, px = 400) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${px}" height="${px}" viewBox="0 0 400 400"><path d="M200 40L360 360H40z" fill="none" stroke="navy" stroke-width="${stroke}"/></svg>`;
  const { logo } = await importLogo(new Uint8Array(await sharp(Buffer.from(svg)).png().toBuffer()));
  const fileUri = await images.put(logo.png, "png");
  return {
    ...patch,
    logo: { ...logo, ...pose, fileUri, scale: 0.4, mode: "oneColor", tint: blank.engraveColor },
  };
}

describe("laser files", () => {
  test.each([
    ["straight text that runs off the edge", () => lettered({ x: 0.8 })],
    ["arched script", () => lettered({ font: "yellowtail", arch: 0.8, letterSpacing: -0.1 })],
    [
      "outlined text over a logo",
      () => withLogo(lettered({ outline: { color: blank.fillColor, width: 0.1 } })),
    ],
  ])("librsvg draws %s as the one-color art has it, at true size", async (_, design) => {
    const patch = await design();
    const svg = cutFile(await laserJob(patch, 0.5));
    expect(svg).toContain('width="38.1mm" height="25.4mm" viewBox="0 0 38.1 25.4"');
    expect(new Set(svg.match(/<\w+/g))).toEqual(new Set(["<svg", "<g", "<path"]));
    const png = await engravingPng(patch, 0.5);
    expect(await sharp(png).metadata()).toMatchObject({ width: 900, height: 600, density: 600 });
    const art = await readPicture(png);
    const drawn = await readPicture(
      Buffer.from(svg.replace('"38.1mm" height="25.4mm"', '"900" height="600"')),
    );
    expect(overlap(art, blackIn(art), blackIn(drawn))).toBeGreaterThan(0.95);
  });

  test("PVC is refused", () => expect(laserJob({ ...blank, material: "pvc" }, 1)).rejects.toThrow("toxic"));

  test("an order is laid out on as few sheets as fit", async () => {
    const sheet = sheetFormSchema("in").parse({ quantity: "1,000", widthIn: "24", heightIn: "304,8 mm" });
    const plan = planSheets(blank, sheet, sheet.quantity);
    expect([plan.centers.length, plan.fullSheets, plan.leftOver]).toEqual([35, 28, 20]);
    expect(sheetFile(await laserJob(blank, 1), sheet, plan, 20).match(/#FF0000/g)).toHaveLength(20);
    expect(planSheets(blank, { widthIn: 2.5, heightIn: 4 }, 1).turned).toBe(true);
    expect(planSheets(blank, { widthIn: 2, heightIn: 2 }, 1)).toBeNull();
  });
});

test("the vendor sheet has a page for each patch at its real size, with the wording as typed", async () => {
  const [drawText, drawImage] = ["drawText", "drawImage"].map((name) => jest.spyOn(PDFPage.prototype, name));
  const made = [0.25, 0.2].map((scale) => ({
    angle: "front",
    placement: { x: 0, y: 0, rotation: 0, scale },
  }));
  await vendorSheet({
    patch: lettered(),
    baseType: "photo",
    made,
    title: "Ranch",
    hat: "Cap",
    quantity: 24,
    shop: "",
    units: "in",
  });
  expect(drawImage.mock.calls.map(([, { width }]) => Math.round(width))).toEqual([54, 54, 43, 43]);
  expect(drawText.mock.calls.map(([words]) => words)).toEqual(
    expect.arrayContaining(['<b> & "Co"', "As in the photo", "Page 2 of 2"]),
  );
});

describe("the checks", () => {
  const check = async (patch, scale = 1) =>
    checkPatch({
      patch,
      scale,
      angle: "front",
      hatStyle: "trucker",
      units: "in",
      layers: await measureArt(patch, scale),
    });
  const notched = {
    shapeType: "custom",
    outline: [
      [0, 0],
      [0.5, 0.3],
      [1, 0],
      [1, 1],
      [0, 1],
    ],
    borderStyle: "merrow",
  };

  test("a sound patch has nothing to check", async () => {
    expect(await check({ ...(await withLogo(lettered())), borderStyle: "merrow" })).toEqual([]);
  });

  test("no starter layout sets off a check", async () => {
    const fonts = new Map(await Promise.all(FONTS.map(async ({ id }) => [id, await loadFont(id)])));
    const measure = (text) => {
      const { width, y, height } = textBox(
        { ...text, size: 1, arch: 0, outline: null },
        fonts.get(text.font),
      );
      return { width, top: y, bottom: y + height };
    };
    for (const layout of LAYOUTS) expect(await check(withLayout(blank, layout, null, measure))).toEqual([]);
  });

  test.each([
    ["small-t", () => lettered({ size: 0.05 }), true],
    [
      "small-t",
      () => ({ ...lettered({ size: 0.1, content: "A LINE TOO LONG TO ENLARGE" }), material: "embroidered" }),
      true,
    ],
    ["small-t", () => ({ ...lettered({ size: 0.4, content: "W" }), material: "chenille" }), true],
    ["thin-logo", () => withLogo({ ...blank, material: "embroidered" }, 8), true],
    ["coarse", () => withLogo(blank, 30, 140), true],
    ["edge-t", () => lettered({ y: 0.1 }), true],
    ["colors", () => lettered({ color: "#ff0000" }), true],
    ["merrow", () => ({ ...blank, ...notched }), true],
    ["tall", () => ({ ...blank, heightIn: 3 }), true],
    ["thin-logo", () => withLogo(blank, 1.5), false],
    ["coarse", () => withLogo(blank, 30, 60), false],
  ])("%s is found, and a fix clears it", async (id, design, fixable) => {
    const patch = await design();
    const findings = await check(patch);
    expect(findings.map((finding) => [finding.id, Boolean(finding.fix)])).toEqual([[id, fixable]]);
    const { fix } = findings[0];
    if (fix) expect(await check(fix.patch ?? patch, fix.scale)).toEqual([]);
  });
});
