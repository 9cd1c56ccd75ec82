import Palette from "lucide-react-native/icons/palette";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";

import { inkOn, type NamedColor, sameColor, THREADS, WHITE } from "@/model/palettes";
import { finishRun } from "@/store/editorSession";
import { updateSettings, useSetting } from "@/store/settings";
import { Icon } from "@/ui/Icon";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles, SchemeContext, useScheme } from "@/ui/theme";
import { radius, space, TOUCH_TARGET } from "@/ui/tokens";

import { ColorMixer } from "./ColorMixer";
import { Inset, Strip } from "./Tools";

/** One row of swatches with its caption, and the gap above. */
export const SWATCH_ROW_HEIGHT = TOUCH_TARGET + 18 + space.xs;

const MAX_RECENT_COLORS = 6;

interface Props {
  label: string;
  value: string;
  /** What the color is called, if it is no swatch but has a name all the same. */
  valueName?: string;
  /** The stock colors; threads unless given. */
  palette?: NamedColor[];
  /** Said in place of the swatches while the color has no part in the patch. */
  unused?: string;
  /** What is shown above the swatches, and put away while a color is being mixed. */
  children?: ReactNode;
  /** `run` is given while a color is being mixed. */
  onChange(this: void, hex: string, run?: string): void;
}

function remember(hex: string): void {
  updateSettings(({ recentColors }) => ({
    recentColors: [hex, ...recentColors.filter((other) => !sameColor(other, hex))].slice(
      0,
      MAX_RECENT_COLORS,
    ),
    // The color is on the patch either way, and Save is where a full disk is reported.
  })).catch(() => {});
}

/** Remembers the mixed color however the mixer is left. */
function Mixer({ label, value, onChange, onDone }: Props & { onDone(this: void): void }): ReactNode {
  const [start] = useState(value);
  const leave = useEffectEvent(() => value !== start && remember(value));
  useEffect(() => () => void leave(), []);
  return (
    <ColorMixer
      label={label}
      value={value}
      onChange={(hex) => onChange(hex, label)}
      onRelease={finishRun}
      onDone={onDone}
    />
  );
}

function Swatches(props: Props & { onMix(this: void): void }): ReactNode {
  const { label, value, valueName, palette = THREADS, children, onChange, onMix } = props;
  const styles = useStyles();
  const scheme = useScheme();
  const recents = useSetting("recentColors")
    .filter((hex) => !palette.some((stock) => sameColor(stock.hex, hex)))
    .map((hex) => ({ name: hex.toUpperCase(), hex }));
  const colors = [...recents, ...palette];
  const chosen = valueName ? -1 : colors.findIndex((color) => sameColor(color.hex, value));
  const custom = chosen < 0 && !valueName;
  return (
    <View role="group" aria-label={label}>
      <Inset>
        <Text variant="caption" color="muted">
          {label}: <Text variant="caption">{valueName ?? colors[chosen]?.name ?? value.toUpperCase()}</Text>
        </Text>
      </Inset>
      <Strip margin={space.md} wraps={!children} chosenEnd={(chosen + 2) * TOUCH_TARGET}>
        <Tappable
          label="Custom color"
          onPress={onMix}
          style={[styles.ring, custom && styles.selected]}
          testID="color-custom"
        >
          <View style={[styles.swatch, custom && { backgroundColor: value }]}>
            <SchemeContext value={custom ? (inkOn(value) === WHITE ? "dark" : "light") : scheme}>
              <Icon glyph={Palette} size={18} />
            </SchemeContext>
          </View>
        </Tappable>
        {colors.map((color, index) => (
          <Tappable
            key={color.name}
            label={color.name}
            selected={index === chosen}
            onPress={() => onChange(color.hex)}
            style={[styles.ring, index === chosen && styles.selected]}
          >
            <View style={[styles.swatch, { backgroundColor: color.hex }]} />
          </Tappable>
        ))}
      </Strip>
    </View>
  );
}

/** Stock and recent colors, with a mixer for any other behind them. */
export function ColorChoice(props: Props): ReactNode {
  const { unused, children } = props;
  const [mixing, setMixing] = useState(false);
  if (mixing && !unused) return <Mixer {...props} onDone={() => setMixing(false)} />;
  return (
    <>
      {children}
      {unused ? (
        <Inset>
          <Text variant="caption" color="muted">
            {unused}
          </Text>
        </Inset>
      ) : (
        <Swatches {...props} onMix={() => setMixing(true)} />
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  ring: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 2,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radius.round,
  },
  selected: { borderColor: colors.accent },
  swatch: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.round,
  },
}));
