import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import type { CutoutSettings } from "@/model/cutout";
import type { CutoutPreview } from "@/render/logo/removeBackground";

import type { PaneSize } from "./Pane";

const SQUARE = 10;
const FINGERTIP = 6;
/** Neither is white or black, so that a logo's own white and black parts stand out from what is clear. */
const CHECKERS = { light: ["#cfcbc4", "#b9b5ad"], dark: ["#3c3935", "#2b2926"] };

function checkerPath({ width, height }: PaneSize): string {
  // Under the even-odd rule, stripes across and stripes down cancel where they cross.
  const stripes = (length: number, draw: (at: number) => string): string =>
    Array.from({ length: Math.ceil(length / (2 * SQUARE)) }, (_, index) => draw(index * 2 * SQUARE)).join("");
  return (
    stripes(width, (x) => `M${x} 0h${SQUARE}V${height}H${x}z`) +
    stripes(height, (y) => `M0 ${y}v${SQUARE}H${width}V${y}z`)
  );
}

interface Props {
  preview: CutoutPreview;
  current: boolean;
  size: PaneSize;
  ground: keyof typeof CHECKERS;
  onTap(this: void, tap: CutoutSettings["taps"][number]): void;
}

/** The cut-out logo on a checkerboard. A tap is reported as a place in the whole picture. */
export function ResultView({ preview: { uri, crop }, current, size, ground, onTap }: Props): ReactNode {
  const tap = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void =>
    onTap({
      at: [crop.x + (locationX / size.width) * crop.width, crop.y + (locationY / size.height) * crop.height],
      reach: (FINGERTIP / size.width) * crop.width,
    });
  return (
    <View style={size} aria-busy={!current} testID="cutout-after">
      <Svg {...size} style={StyleSheet.absoluteFill} aria-hidden>
        <Rect {...size} fill={CHECKERS[ground][0]} />
        <Path d={checkerPath(size)} fill={CHECKERS[ground][1]} fillRule="evenodd" />
      </Svg>
      <Image
        source={{ uri }}
        style={size}
        cachePolicy="none"
        accessibilityLabel="The logo without its background"
      />
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={tap}
        testID="cutout-tap"
      />
    </View>
  );
}
