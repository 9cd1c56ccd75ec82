import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import type { Units } from "@/model/settings";
import { formatLength } from "@/model/units";
import { SHADOW_MARGIN_IN } from "@/render/pictures";
import { useColors } from "@/ui/theme";

import { Ink, Print, useUnit } from "./paper";
import { CLOSE_UP } from "./proofPictures";

/** The most room that the picture takes, its margin included, and the room beside it for the height. */
const BOX_UNITS = { width: 250, height: 176, side: 52 };
const TICK_UNITS = 6;

/** The patch lying flat, between dimension lines that run from edge to edge. */
export function CloseUp({
  widthIn,
  heightIn,
  units,
}: {
  widthIn: number;
  heightIn: number;
  units: Units;
}): ReactNode {
  const unit = useUnit();
  const { muted } = useColors();
  const [acrossIn, downIn] = [widthIn + 2 * SHADOW_MARGIN_IN, heightIn + 2 * SHADOW_MARGIN_IN];
  const perIn = unit * Math.min(BOX_UNITS.width / acrossIn, BOX_UNITS.height / downIn);
  const [tick, stroke] = [TICK_UNITS * unit, 0.7 * unit];
  const line = (width: number, height: number): ReactNode => (
    <View style={{ width, height, backgroundColor: muted }} />
  );
  const middle: ViewStyle = { alignItems: "center" };
  return (
    <View style={middle}>
      <View style={{ flexDirection: "row", paddingLeft: BOX_UNITS.side * unit }}>
        <Print
          name={CLOSE_UP}
          label="Close-up of the patch"
          style={{ width: acrossIn * perIn, height: downIn * perIn }}
        />
        <View style={[middle, { flexDirection: "row", width: BOX_UNITS.side * unit }]}>
          <View style={middle}>
            {line(tick, stroke)}
            {line(stroke, heightIn * perIn - 2 * stroke)}
            {line(tick, stroke)}
          </View>
          <Ink size={10.5} variant="strong" style={{ marginLeft: 2 * unit }}>
            {formatLength(heightIn, units)}
          </Ink>
        </View>
      </View>
      <View style={[middle, { flexDirection: "row" }]}>
        {line(stroke, tick)}
        {line(widthIn * perIn - 2 * stroke, stroke)}
        {line(stroke, tick)}
      </View>
      <Ink size={10.5} variant="strong">
        {formatLength(widthIn, units)}
      </Ink>
    </View>
  );
}
