import { useEffect, useState } from "react";

import { findColorway, hatLabel, modelLabel } from "@/catalog/hats";
import { imageDataUri } from "@/model/imageDataUri";
import { type Angle, ANGLE_LABELS } from "@/model/hat";
import type { Mockup } from "@/model/mockup";
import { isDrawable, lineupOf, patchesOf, showcaseAngle } from "@/render/lineup";
import { pause } from "@/render/pause";
import { mockupPicture, patchPicture } from "@/render/pictures";
import { reasonOf } from "@/store/commit";
import { readShopLogo } from "@/store/shopLogo";

/** How wide the shared image is. Each picture is drawn for the room that it gets there. */
export const PROOF_WIDTH_PX = 1600;

const MOST_ACROSS = 3;
const ON_STAGE = { background: "studio", format: "jpg" } as const;

export interface Tile {
  key: string;
  worn: Mockup;
  angle: Angle;
  title: string;
  caption: string;
}

function tileOf(worn: Mockup, angle: Angle, caption?: string): Tile {
  const blank = findColorway(worn);
  return {
    key: `${hatLabel(worn)} ${worn.colorwayId} ${angle}`,
    worn,
    angle,
    title: blank ? modelLabel(blank.hat) : "Your hat",
    caption: caption ?? blank?.colorway.name ?? "",
  };
}

/** Every hat once, and then the main hat square on to each patch that is not seen that way yet. */
export function proofRows(mockup: Mockup): Tile[][] {
  const hats = lineupOf(mockup).filter(isDrawable);
  const tiles = hats.map((worn) => tileOf(worn, showcaseAngle(worn)));
  const [main] = tiles;
  for (const { angle } of main ? patchesOf(main.worn) : []) {
    if (main && angle !== main.angle && (angle !== "front" || hats.length === 1))
      tiles.push({ ...tileOf(main.worn, angle, ""), title: `${ANGLE_LABELS[angle]} view` });
  }
  const across = Math.ceil(tiles.length / Math.ceil(tiles.length / MOST_ACROSS));
  return tiles.flatMap((_, index) => (index % across === 0 ? [tiles.slice(index, index + across)] : []));
}

export const CLOSE_UP = "close-up";
export const SHOP_LOGO = "shop logo";

type Loader = [key: string, load: () => Promise<string>];

function loaders(mockup: Mockup): Loader[] {
  const rows = proofRows(mockup);
  const sizePx = Math.round(PROOF_WIDTH_PX / Math.max(1.6, rows[0]?.length ?? 1));
  const closeUp = {
    ...ON_STAGE,
    sizePx: Math.round(PROOF_WIDTH_PX * 0.7),
    scale: patchesOf(mockup)[0]?.placement.scale,
  };
  return [
    ...rows
      .flat()
      .map(({ key, worn, angle }): Loader => [
        key,
        () => mockupPicture(worn, angle, { ...ON_STAGE, sizePx }).then(imageDataUri),
      ]),
    [CLOSE_UP, () => patchPicture(mockup.patch, closeUp).then(imageDataUri)],
  ];
}

export interface ProofPictures {
  /** By key, as each is ready. */
  uris: Record<string, string>;
  /** The width of the shop's logo over its height, if there is one. */
  logoAspect?: number;
  done: boolean;
  problem?: string;
}

/** Draws the proof's pictures one after another. A new `attempt` starts over. */
export function useProofPictures(mockup: Mockup, logoName: string | null, attempt: number): ProofPictures {
  const [pictures, setPictures] = useState<ProofPictures>({ uris: {}, done: false });
  useEffect(() => {
    let isWanted = true;
    async function drawAll(): Promise<void> {
      const logo = await readShopLogo(logoName);
      const logoAspect = logo?.aspect;
      const uris: ProofPictures["uris"] = logo ? { [SHOP_LOGO]: imageDataUri(logo.bytes) } : {};
      for (const [key, load] of loaders(mockup)) {
        await pause();
        if (!isWanted) return;
        setPictures({ uris: { ...uris }, logoAspect, done: false });
        uris[key] = await load();
      }
      if (isWanted) setPictures({ uris, logoAspect, done: true });
    }
    drawAll().catch((error) => isWanted && setPictures({ uris: {}, done: false, problem: reasonOf(error) }));
    return () => {
      isWanted = false;
    };
  }, [mockup, logoName, attempt]);
  return pictures;
}
