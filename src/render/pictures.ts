import { BlendMode, type SkCanvas, Skia, type SkImage } from "@shopify/react-native-skia";

import type { Angle } from "@/model/hat";
import type { HatChoice, Mockup } from "@/model/mockup";
import type { LogoLayer, PatchDesign } from "@/model/patch";
import { encodeImage } from "@/platform/encode";
import type { ImageFormat } from "@/platform/encode.types";

import { loadHatImage } from "./hat/hatLayer";
import { drawLogo, loadLogo } from "./patch/logo";
import { draw, drawWhole, type Scene, SHADOW_REACH_IN, type Sprite } from "./scene/draw";
import { gathered, owned } from "./scene/leases";
import { type Detail, FULL_DETAIL, loadScene } from "./scene/loadScene";
import { leaseFace, leaseShadow } from "./scene/sprites";
import { paintImage, paintImageOnCpu, paintTexture } from "./surface";
import { anglesOf, colorwayOf } from "./surfaces";

/** The studio tone is the stage's own, so that an export looks as the screen did. */
export const BACKGROUNDS = { studio: "#e9e7e3", white: "#ffffff", transparent: "transparent" } as const;
export type Background = keyof typeof BACKGROUNDS;

export interface PictureOptions {
  /** The longer side, up to 2048. */
  sizePx: number;
  background: Background;
  format: ImageFormat;
  /** For a glance: takes whatever is already baked, at any size. */
  hurried?: boolean;
}

/** About how many inches of hat a view spans. */
const VIEW_SPAN_IN = 8;

const detailFor = (sizePx: number): Detail =>
  sizePx > FULL_DETAIL.sizePx / 2
    ? FULL_DETAIL
    : { sizePx, pxPerIn: Math.ceil((1.2 * sizePx) / VIEW_SPAN_IN) };

/** Puts the background under whatever has been drawn. */
function fill(canvas: SkCanvas, { background, format }: Omit<PictureOptions, "sizePx">): void {
  // A JPEG has no transparency, and would turn it black.
  const shown = background === "transparent" && format === "jpg" ? "white" : background;
  canvas.drawColor(Skia.Color(BACKGROUNDS[shown]), BlendMode.DstOver);
}

function encoded(image: SkImage, format: ImageFormat): Promise<Uint8Array> {
  const bytes = encodeImage(image, format);
  image.dispose();
  return bytes;
}

export function paintScene(paint: typeof paintImage, scene: Scene, options: PictureOptions): SkImage {
  const { frame } = scene.surface;
  const [width, height] = [
    Math.round(frame.width * options.sizePx),
    Math.round(frame.height * options.sizePx),
  ];
  return paint(width, height, (canvas) => {
    canvas.scale(width / frame.width, height / frame.height);
    draw(canvas, scene);
    fill(canvas, options);
  });
}

/** One view: square for a catalog hat, and in its own proportions for a photo. */
export async function mockupPicture(
  mockup: Mockup,
  angle: Angle,
  options: PictureOptions,
): Promise<Uint8Array> {
  const { value: scene, release } = await loadScene(mockup, angle, {
    ...detailFor(options.sizePx),
    hurried: options.hurried,
  });
  try {
    return await encoded(paintScene(paintTexture, scene, options), options.format);
  } finally {
    release();
  }
}

/** Every angle that the hat has, in one square. The first row is the larger, since the patch is on the front. */
export async function allAnglesPicture(mockup: Mockup, options: PictureOptions): Promise<Uint8Array> {
  const angles = anglesOf(mockup);
  if (angles.length === 1) return mockupPicture(mockup, "front", options);
  const side = options.sizePx;
  const rows = [angles.slice(0, 2), angles.slice(2)].filter((row) => row.length > 0);
  const sizeOf = (row: Angle[]): number => Math.floor(side / Math.max(2, row.length));
  const height = rows.reduce((sum, row) => sum + sizeOf(row), 0);

  const tiles = await gathered(async (hold) => {
    const placed: { image: SkImage; x: number; y: number }[] = [];
    let y = 0;
    for (const row of rows) {
      const sizePx = sizeOf(row);
      for (const [index, angle] of row.entries()) {
        const scene = hold(
          await loadScene(mockup, angle, { ...detailFor(sizePx), hurried: options.hurried }),
        );
        const image = hold(owned(paintScene(paintImage, scene, { ...options, sizePx })));
        placed.push({ image, x: Math.floor((side - row.length * sizePx) / 2) + index * sizePx, y });
      }
      y += sizePx;
    }
    return placed;
  });
  try {
    const sheet = paintImageOnCpu(side, height, (canvas) => {
      fill(canvas, options);
      for (const { image, x, y } of tiles.value) canvas.drawImage(image, x, y);
    });
    return await encoded(sheet, options.format);
  } finally {
    tiles.release();
  }
}

/** What `patchPicture` leaves on each side of a patch that lies on a background. */
export const SHADOW_MARGIN_IN = SHADOW_REACH_IN * 0.7;

/** The patch lying flat, in its own proportions. On a background it has a margin and casts a shadow. */
export async function patchPicture(
  patch: PatchDesign,
  options: PictureOptions & { scale?: number },
): Promise<Uint8Array> {
  const { sizePx, scale = 1 } = options;
  const shadowed = options.background !== "transparent";
  const marginIn = shadowed ? SHADOW_MARGIN_IN : 0.04;
  const [widthIn, heightIn] = [patch.widthIn * scale + 2 * marginIn, patch.heightIn * scale + 2 * marginIn];
  const pxPerIn = sizePx / Math.max(widthIn, heightIn);
  const [width, height] = [Math.round(widthIn * pxPerIn), Math.round(heightIn * pxPerIn)];

  const sprites = await gathered(async (hold): Promise<Sprite[]> => {
    const face = hold(await leaseFace(patch, scale, pxPerIn));
    const stance = { scale, rotation: 0, lean: 0, thicknessIn: face.thicknessIn };
    return shadowed ? [hold(await leaseShadow(patch, stance)), face] : [face];
  });
  try {
    const picture = paintTexture(width, height, (canvas) => {
      fill(canvas, options);
      for (const sprite of sprites.value) {
        const zoom = (pxPerIn * scale) / sprite.pxPerIn;
        const [across, down] = [sprite.width * zoom, sprite.height * zoom];
        drawWhole(
          canvas,
          sprite.image,
          Skia.XYWHRect(Math.round((width - across) / 2), Math.round((height - down) / 2), across, down),
        );
      }
    });
    return await encoded(picture, options.format);
  } finally {
    sprites.release();
  }
}

/** The bare hat from its angled view, for the catalog. */
export async function hatPicture(choice: HatChoice, sizePx: number): Promise<Uint8Array> {
  return encoded(await loadHatImage(colorwayOf(choice), "angled", sizePx, BACKGROUNDS.studio), "jpg");
}

/** The visible part of the logo as the patch colors it, on clear, no larger than `sizePx` or than its file. */
export async function logoPicture(layer: LogoLayer, sizePx: number): Promise<Uint8Array> {
  const logo = await loadLogo(layer);
  const shrink = Math.min(1, sizePx / Math.max(layer.visible.width, layer.visible.height));
  const [width, height] = [
    Math.ceil(layer.visible.width * shrink - 1e-6),
    Math.ceil(layer.visible.height * shrink - 1e-6),
  ];
  return encoded(
    paintTexture(width, height, (canvas) => drawLogo(canvas, logo, Skia.XYWHRect(0, 0, width, height))),
    "png",
  );
}
