import type { SkPicture } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { GestureDetector, type PanGesture } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";

import { Notice } from "@/ui/Notice";
import { palettes, space } from "@/ui/tokens";

import type { Size } from "./camera";
import { LiveCanvas } from "./LiveCanvas";
import type { LoadState } from "./useLoadedScene";

interface Props extends LoadState {
  label: string;
  picture: SharedValue<SkPicture>;
  gesture: PanGesture;
  onSize(this: void, size: Size): void;
  testID?: string;
}

/** The studio that a live picture stands in. It fills its parent. */
export function StageFrame({
  label,
  picture,
  gesture,
  onSize,
  visible,
  sharpening,
  settled,
  problem,
  testID,
}: Props): ReactNode {
  return (
    <View style={styles.stage}>
      <GestureDetector gesture={gesture}>
        <View
          role="img"
          accessible
          aria-label={label}
          aria-busy={!settled}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width * layout.height > 0 && onSize({ width: layout.width, height: layout.height })
          }
          testID={testID}
        >
          <LiveCanvas picture={picture} />
        </View>
      </GestureDetector>
      {sharpening && <ActivityIndicator aria-hidden color={palettes.light.outline} style={styles.corner} />}
      {problem !== null ? (
        <View style={styles.note}>
          <Notice tone="danger" message={problem} />
        </View>
      ) : (
        !visible && (
          <ActivityIndicator aria-label="Drawing the hat" color={palettes.light.muted} style={styles.note} />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden", justifyContent: "center", backgroundColor: palettes.light.stage },
  corner: { position: "absolute", right: space.md, bottom: space.md, pointerEvents: "none" },
  note: { padding: space.xl, pointerEvents: "none" },
});
