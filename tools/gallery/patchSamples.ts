import sharp from "sharp";

import type { Point } from "@/model/fields";
import { newPatch } from "@/model/newMockup";
import { CREAM, FOREST, GOLD, NAVY, RED, RUST, WHITE } from "@/model/palettes";
import type { Material, PatchDesign, TextLayer } from "@/model/patch";

const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="380">
  <linearGradient id="dusk" x2="0" y2="1"><stop stop-color="#f6b93b"/><stop offset="1" stop-color="#e8862a"/></linearGradient>
  <circle cx="630" cy="140" r="130" fill="url(#dusk)"/>
  <path d="M0 380 330 20 530 250 630 160 900 380Z" fill="#3f7f8c"/>
  <path d="M330 20 450 158 380 135 335 195 290 130 205 156Z" fill="#f8f7f3"/>
</svg>`;

const FINISHES: Record<Material, Partial<PatchDesign>> = {
  embroidered: { fillColor: NAVY, borderStyle: "merrow", borderColor: GOLD, stitchType: "none" },
  woven: { fillColor: FOREST, borderStyle: "satin", borderColor: CREAM, stitchType: "none" },
  leather: {},
  pvc: { fillColor: "#24272b", borderColor: RUST, stitchType: "none" },
  chenille: { fillColor: RED, borderColor: CREAM, stitchType: "none" },
  printed: { fillColor: CREAM, borderStyle: "merrow", borderColor: NAVY, stitchType: "none" },
};

export const sampleLogo = async (): Promise<Uint8Array> =>
  new Uint8Array(await sharp(Buffer.from(LOGO)).png().toBuffer());

/** A patch as shops make it in this material, with two lines of text and the stored `sampleLogo`. */
export function samplePatch(material: Material, fileUri: string): PatchDesign {
  const patch = {
    ...newPatch({ id: material, now: "2027-01-01T00:00:00Z" }),
    material,
    ...FINISHES[material],
  };
  const color = material === "leather" ? patch.engraveColor : material === "printed" ? NAVY : WHITE;
  const line = (content: string, font: string, size: number, y: number): TextLayer => {
    const straight = { x: 0.5, rotation: 0, arch: 0, letterSpacing: 0.08, outline: null };
    return { id: content, content, font, color, size, y, ...straight };
  };
  const mode = material === "leather" ? "oneColor" : "original";
  const visible = { x: 0, y: 0, width: 900, height: 380 };
  return {
    ...patch,
    texts: [line("SUMMIT", "roboto-slab", 0.38, 0.59), line("★ SUPPLY CO. ★", "barlow", 0.15, 0.785)],
    logo: {
      fileUri,
      visible,
      mode,
      tint: color,
      threshold: 0.8,
      invert: false,
      scale: 0.48,
      x: 0.5,
      y: 0.3,
      rotation: 0,
    },
  };
}

// prettier-ignore
const NOTCHED: Point[] = [
  [0, 0.42], [0.2, 0.42], [0.2, 0.12], [0.5, 0], [0.8, 0.12], [0.8, 0.42], [1, 0.42],
  [0.93, 0.62], [1, 0.84], [0.8, 0.84], [0.72, 1], [0.5, 0.9], [0.28, 1], [0.2, 0.84], [0, 0.84], [0.07, 0.62],
];

/** The same patch on a custom outline with sharp points and sharp inside corners. */
export const concave = (patch: PatchDesign): PatchDesign => ({
  ...patch,
  shapeType: "custom",
  presetId: null,
  outline: NOTCHED,
  widthIn: 3.3,
  heightIn: 2.2,
  texts: patch.texts.map((text) => ({ ...text, size: text.size * 0.68, y: text.y * 0.68 + 0.17 })),
  logo: patch.logo && { ...patch.logo, scale: 0.36 },
});
