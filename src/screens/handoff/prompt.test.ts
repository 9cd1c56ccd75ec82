import { withPhoto } from "@/model/edits";
import { MATERIALS } from "@/model/patch";
import { usualPhotoFit } from "@/model/photoSurface";

import { sampleMockup } from "../../../tools/shop/sampleRecords";
import { promptFor } from "./prompt";

const plain = sampleMockup(0);
const withPatch = (change) => ({ ...plain, patch: { ...plain.patch, ...change } });
const line = (prompt, name) => prompt.split("\n").find((text) => text.startsWith(`${name}: `));

test("describes the hat and the patch as they are, and not the customer", () => {
  const text = {
    ...plain.patch.texts[0],
    content: "Peña & Sons",
    font: "lobster",
    color: "#f8f7f3",
    arch: 0.5,
  };
  const mockup = {
    ...withPatch({
      material: "embroidered",
      fillColor: "#1a2b4d",
      borderStyle: "merrow",
      borderColor: "#e2a72e",
      stitchType: "double",
      stitchColor: "#c8202f",
      texts: [text],
    }),
    title: "For the Okafor wedding",
    customerName: "Ada Okafor",
    placements: { front: { x: -0.3, y: 0, scale: 0.5, rotation: -10 } },
  };
  const prompt = promptFor(mockup, "angled", "in");
  expect(line(prompt, "Hat")).toMatch(/Richardson 112 .*Heather Grey\/Black.*three-quarter/);
  expect(line(prompt, "Patch")).toContain(
    "embroidered, rounded rectangle shape, 1.5 × 1 in, in navy (#1a2b4d)",
  );
  expect(line(prompt, "Border")).toMatch(/merrow.*gold/);
  expect(line(prompt, "Stitching")).toContain("two rows of red");
  expect(line(prompt, "Lettering")).toMatch(/"Peña & Sons".*Lobster.*embroidered in white.*arched/);
  expect(line(prompt, "Placement")).toMatch(/0.3 in to the viewer's left.*10° counterclockwise/);
  expect(prompt).not.toMatch(/Okafor|image 3/i);
  expect(promptFor(mockup, "front", "mm")).toContain("38.1 × 25.4 mm");
});

test("words each material differently, and engraves only leather", () => {
  const prompts = MATERIALS.map((material) => promptFor(withPatch({ material }), "front", "in"));
  expect(new Set(prompts.map((prompt) => line(prompt, "Patch"))).size).toBe(MATERIALS.length);
  expect(MATERIALS.filter((_, index) => prompts[index].includes("engraved"))).toEqual(["leather"]);
});

test("points to the images for a logo and for a photographed hat", () => {
  const center = { x: 2, y: 0, scale: 1, rotation: 0 };
  const mockup = withPhoto(sampleMockup(0, { logo: "logo.png" }), "hat.jpg", usualPhotoFit(1), center);
  const prompt = promptFor(mockup, "front", "in");
  expect(line(prompt, "Hat")).toContain("the hat in image 1");
  expect(line(prompt, "Logo")).toMatch(/image 3.*its own colors/);
  expect(line(prompt, "Placement")).toContain("where image 1 shows it");
});
