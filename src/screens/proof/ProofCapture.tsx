import { type ComponentRef, type ReactNode, useRef } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import { captureView } from "@/platform/capture";
import { typefaces } from "@/ui/typefaces";

import { type Proof, ProofCard } from "./ProofCard";
import { PROOF_WIDTH_PX } from "./proofPictures";

export interface CaptureRequest {
  proof: Proof;
  uris: Record<string, string>;
  resolve(this: void, jpeg: Uint8Array): void;
  reject(this: void, error: unknown): void;
}

/**
 * A capture has only the pixels that its view takes up, so this lays out a second, large card where no one sees it,
 * and captures that once every picture on it shows.
 */
export function ProofCapture({ proof, uris, resolve, reject }: CaptureRequest): ReactNode {
  const view = useRef<ComponentRef<typeof View>>(null);
  const awaited = useRef(new Set(Object.keys(uris)));
  const width = PROOF_WIDTH_PX / PixelRatio.get();

  function onShown(key: string): void {
    if (!awaited.current.delete(key) || awaited.current.size > 0) return;
    requestAnimationFrame(() => void captureView(view, typefaces).then(resolve, reject));
  }

  return (
    <View style={styles.hidden} aria-hidden>
      <View ref={view} collapsable={false} style={[styles.card, { width }]}>
        <ProofCard
          proof={proof}
          width={width}
          uris={uris}
          onShown={onShown}
          onFailed={(reason) => reject(new Error(`A picture on the proof could not be shown. ${reason}`))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: "absolute", width: 1, height: 1, overflow: "hidden", pointerEvents: "none" },
  card: { position: "absolute", top: 1 },
});
