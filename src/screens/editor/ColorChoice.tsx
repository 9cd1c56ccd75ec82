import Pipette from "lucide-react-native/icons/pipette";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";

import { type NamedColor, sameColor, THREADS } from "@/model/palettes";
import { finishRun } from "@/store/editorSession";
import { updateSettings, useSetting } from "@/store/settings";
import { Icon } from "@/ui/Icon";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { radius, space, TOUCH_TARGET } from "@/ui/tokens";

import { ColorMixer } from "./ColorMixer";
import { Inset, Strip } from "./Tools";

const MAX_RECENT_COLORS = 6;

interface Props {
  label: string;
  value: string;
  /** The stock colors; threads unless given. */
  palette?: NamedColor[];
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

export function ColorChoice(props: Props): ReactNode {
  const { label, value, palette = THREADS, children, onChange } = props;
  const styles = useStyles();
  const [mixing, setMixing] = useState(false);
  const recents = useSetting("recentColors")
    .filter((hex) => !palette.some((stock) => sameColor(stock.hex, hex)))
    .map((hex) => ({ name: hex.toUpperCase(), hex }));
  const colors = [...recents, ...palette];
  const current = colors.find((color) => sameColor(color.hex, value));

  if (mixing) return <Mixer {...props} onDone={() => setMixing(false)} />;
  return (
    <>
      {children}
      <View role="group" aria-label={label}>
        <Inset>
          <Text variant="caption" color="muted">
            {label}: <Text variant="caption">{current?.name ?? value.toUpperCase()}</Text>
          </Text>
        </Inset>
        <Strip gap={0} wraps={!children}>
          <Tappable
            label="Custom color"
            onPress={() => setMixing(true)}
            style={[styles.ring, !current && styles.selected]}
          >
            <View style={styles.swatch}>
              <Icon glyph={Pipette} size={18} />
            </View>
          </Tappable>
          {colors.map((color) => (
            <Tappable
              key={color.name}
              label={color.name}
              selected={color === current}
              onPress={() => onChange(color.hex)}
              style={[styles.ring, color === current && styles.selected]}
            >
              <View style={[styles.swatch, { backgroundColor: color.hex }]} />
            </Tappable>
          ))}
        </Strip>
      </View>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  ring: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: space.xs - 1,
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
