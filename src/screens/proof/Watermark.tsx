import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_UNITS, Ink, useUnit } from "./paper";

const ROW_UNITS = 27;
const TILT_DEGREES = 18;
const ROW_CHARACTERS = 130;
/** Rows take turns. The first is the stage's own tone, so it shows only on hats and patches; the second marks white ones. */
const INKS = ["rgba(233, 231, 227, 0.24)", "rgba(34, 29, 23, 0.07)"];

/** Runs across the pictures, so that none can be cropped out clean. It fills a parent no taller than `heightUnits`. */
export function Watermark({ shopName, heightUnits }: { shopName: string; heightUnits: number }): ReactNode {
  const unit = useUnit();
  const phrase = ["Proof", shopName]
    .filter(Boolean)
    .map((words) => `${words}  ·  `)
    .join("");
  const rows = Math.ceil((heightUnits + CARD_UNITS / 2) / ROW_UNITS);
  const words = phrase.repeat(Math.ceil(ROW_CHARACTERS / phrase.length));
  return (
    <View style={styles.over} aria-hidden testID="proof-watermark">
      {Array.from({ length: rows }, (_, row) => (
        <View
          key={row}
          style={{
            position: "absolute",
            top: (row * ROW_UNITS - CARD_UNITS / 4) * unit,
            left: -CARD_UNITS * unit,
            width: 3 * CARD_UNITS * unit,
            height: 16 * unit,
            paddingLeft: (CARD_UNITS - 40 - ((row * 53) % 170)) * unit,
            overflow: "hidden",
            transform: [{ rotate: `-${TILT_DEGREES}deg` }],
          }}
        >
          <Ink size={12} variant="label" style={{ color: INKS[row % 2], letterSpacing: 2 * unit }}>
            {words}
          </Ink>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  over: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
});
