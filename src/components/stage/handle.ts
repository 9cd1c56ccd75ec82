import { logoBand, ringOf, textBand } from "@/model/artFit";
import type { Point } from "@/model/fields";
import type { PatchDesign } from "@/model/patch";
import { areaOf } from "@/model/sides";
import { measureIn } from "@/render/lettering/measure";
import type { ArtLayer } from "@/render/patch/art";

/** A text or logo layer as a gesture sees it, in inches from the patch's center at scale 1. */
export interface Handle {
  id: string;
  center: Point;
  rotation: number;
  /** The line around it, about `center` and before it is turned. It bends with arched text. */
  ring: Point[];
  area: number;
  /** The corner of the ring that one finger can size and turn it by. */
  knob: Point;
}

const MARGIN_IN = 0.04;

export function handleOf(layer: ArtLayer, patch: PatchDesign): Handle {
  const band =
    "text" in layer
      ? textBand(layer.text, (text) => measureIn(layer.font, text))
      : logoBand(patch.logo!, patch);
  const ring = ringOf({
    lengthIn: band.lengthIn + 2 * MARGIN_IN,
    topIn: band.topIn - MARGIN_IN,
    bottomIn: band.bottomIn + MARGIN_IN,
    // Text too long for its circle is set on a wider one.
    arch: Math.sign(band.arch) * Math.min(Math.abs(band.arch), (2 * Math.PI) / band.lengthIn),
  });
  // The right end, on the outer side of an arch.
  const knob = ring[ring.length / 2 - (band.arch > 0 ? 1 : 0)]!;
  const { id, center, rotation } = layer;
  return { id, center, rotation, ring, area: areaOf(ring), knob };
}
