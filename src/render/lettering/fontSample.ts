import { Skia } from "@shopify/react-native-skia";

import { scoped } from "@/render/scope";
import { paintImageOnCpu } from "@/render/surface";

import { loadFont } from "./font";
import { textBox, wordingPath } from "./text";

/** Capitals take this much of the height, which leaves room for accents and tails. */
const CAP_SHARE = 0.52;

/** A PNG of the text in black on clear, as wide as it needs to be. */
export async function fontSample(id: string, text: string, heightPx: number): Promise<Uint8Array> {
  const font = await loadFont(id);
  const wording = { content: text, size: heightPx * CAP_SHARE, arch: 0, letterSpacing: 0, outline: null };
  const box = textBox(wording, font);
  return scoped((keep) => {
    const image = paintImageOnCpu(Math.ceil(box.width) + 4, Math.ceil(heightPx), (canvas) => {
      canvas.translate(2 - box.x, heightPx * 0.47);
      canvas.drawPath(keep(wordingPath(wording, font)), keep(Skia.Paint()));
    });
    return keep(image).encodeToBytes();
  });
}
