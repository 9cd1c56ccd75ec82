import { colord, type HsvColor } from "colord";
import { type ReactNode, useId, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { clamp } from "@/model/clamp";
import { parseHex, sameColor } from "@/model/palettes";
import { Button } from "@/ui/Button";
import { DragSurface } from "@/ui/DragSurface";
import { TextField } from "@/ui/TextField";
import { radius, space, TOUCH_TARGET } from "@/ui/tokens";

import { usePanelRoom } from "./panelRoom";
import { Inset, TOOL_PADDING } from "./Tools";

const HUES = ["#ff0000", "#ffff00", "#00ff00", "#00ffff", "#0000ff", "#ff00ff", "#ff0000"];
const KNOB = 20;
const PAD_HEIGHT = { least: 64, most: 150 };
/** The hex field and the gaps under it. */
const HEX_ROW_HEIGHT = 56;

interface PadProps {
  /** From left to right, darkening downward; or from the top down, in a bar. */
  colors: string[];
  bar?: boolean;
  /** The knob's place, as fractions of the pad. */
  at: [number, number];
  height: number;
  onPick(this: void, x: number, y: number): void;
  onRelease(this: void): void;
}

function Pad({ colors, bar, at, height, onPick, onRelease }: PadProps): ReactNode {
  const id = useId().replace(/\W/g, "");
  const [width, setWidth] = useState(1);
  const pick = (x: number, y: number): void => onPick(clamp(x / width, 0, 1), clamp(y / height, 0, 1));
  return (
    <DragSurface
      aria-hidden
      style={[{ height }, bar ? styles.bar : styles.field]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onDown={pick}
      onMove={pick}
      onUp={onRelease}
    >
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={`${id}across`} x2={bar ? 0 : 1} y2={bar ? 1 : 0}>
            {colors.map((color, index) => (
              <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
          <LinearGradient id={`${id}down`} x2={0} y2={1}>
            <Stop offset={0} stopColor="#000000" stopOpacity={0} />
            <Stop offset={1} stopColor="#000000" />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} rx={radius.control} fill={`url(#${id}across)`} />
        {!bar && <Rect width={width} height={height} rx={radius.control} fill={`url(#${id}down)`} />}
      </Svg>
      <View style={[styles.knob, { left: at[0] * width - KNOB / 2, top: at[1] * height - KNOB / 2 }]} />
    </DragSurface>
  );
}

interface Props {
  label: string;
  value: string;
  onChange(this: void, hex: string): void;
  onRelease(this: void): void;
  onDone(this: void): void;
}

/** Any color, by eye or by its hex code. It stays in the panel, so that the hat shows each change undimmed. */
export function ColorMixer({ label, value, onChange, onRelease, onDone }: Props): ReactNode {
  // A gray has no hue of its own, so the last mix is kept for as long as it gives the value.
  const [mixed, setMixed] = useState<HsvColor>(() => colord(value).toHsv());
  const hsv = sameColor(colord(mixed).toHex(), value) ? mixed : colord(value).toHsv();
  const room = usePanelRoom();
  const spare = room.beside ? Infinity : room.height - 2 * TOOL_PADDING - HEX_ROW_HEIGHT;
  const height = clamp(spare, PAD_HEIGHT.least, PAD_HEIGHT.most);
  const [typed, setTyped] = useState<string | null>(null);
  const [refused, setRefused] = useState(false);

  function mix(change: Partial<HsvColor>): void {
    setMixed({ ...hsv, ...change });
    setTyped(null);
    setRefused(false);
    onChange(colord({ ...hsv, ...change }).toHex());
  }

  function type(text: string): void {
    setTyped(text);
    setRefused(false);
    const hex = parseHex(text);
    // Three digits may be the start of six, so they wait for Done.
    if (hex && text.trim().length >= 6) onChange(hex);
  }

  function finishTyping(): boolean {
    const hex = typed === null ? value : parseHex(typed);
    setRefused(hex === null);
    if (hex === null) return false;
    onChange(hex);
    setTyped(null);
    onRelease();
    return true;
  }

  return (
    <>
      <Inset row>
        <TextField
          label={`${label}, hex code`}
          hideLabel
          leading="Hex"
          trailing={<View style={[styles.sample, { backgroundColor: value }]} />}
          value={typed ?? value.toUpperCase()}
          error={refused ? "Type six digits, such as #C8202F." : undefined}
          onChangeText={type}
          onBlur={finishTyping}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType="done"
          containerStyle={styles.field}
          testID="color-hex"
        />
        <Button label="Done" onPress={() => finishTyping() && onDone()} testID="color-done" />
      </Inset>
      <Inset>
        <View style={styles.pads}>
          <Pad
            colors={["#ffffff", colord({ h: hsv.h, s: 100, v: 100 }).toHex()]}
            at={[hsv.s / 100, 1 - hsv.v / 100]}
            height={height}
            onPick={(x, y) => mix({ s: x * 100, v: (1 - y) * 100 })}
            onRelease={onRelease}
          />
          <Pad
            colors={HUES}
            bar
            at={[0.5, hsv.h / 360]}
            height={height}
            onPick={(_, y) => mix({ h: y * 359 })}
            onRelease={onRelease}
          />
        </View>
      </Inset>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  bar: { width: TOUCH_TARGET },
  pads: { flexDirection: "row", gap: space.md, marginTop: space.xs },
  sample: { width: space.xl, height: space.xl, borderRadius: radius.control },
  knob: {
    position: "absolute",
    width: KNOB,
    height: KNOB,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: "#ffffff",
    boxShadow: "0 0 0 1px rgba(0, 0, 0, 0.5)",
    pointerEvents: "none",
  },
});
