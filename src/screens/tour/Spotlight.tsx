import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import type { Frame } from "@/components/tourTargets";
import { clamp } from "@/model/clamp";
import { Tappable } from "@/ui/Tappable";
import { makeStyles } from "@/ui/theme";
import { LIFTED, radius, space } from "@/ui/tokens";

const CARD_WIDTH = 380;
const POINTER = 16;
const GAP = space.lg;

interface Props {
  target: Frame | null;
  onTargetPress(this: void): void;
  children: ReactNode;
}

/** Dims all but `target`, and holds a card on its roomier side, or in the middle when there is no target. */
export function Spotlight({ target, onTargetPress, children }: Props): ReactNode {
  const styles = useStyles();
  const window = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [cardHeight, setCardHeight] = useState(0);

  const hole = target ?? { x: window.width / 2, y: window.height / 2, width: 0, height: 0 };
  const [holeRight, holeBottom] = [hole.x + hole.width, hole.y + hole.height];
  const [middleX, middleY] = [hole.x + hole.width / 2, hole.y + hole.height / 2];
  const [highest, lowest] = [insets.top + space.sm, window.height - insets.bottom - space.sm];
  const below = middleY < window.height / 2;
  const beside = below ? holeBottom + GAP : hole.y - GAP - cardHeight;
  const width = Math.min(CARD_WIDTH, window.width - 2 * space.md);
  const left = clamp(middleX - width / 2, space.md, window.width - width - space.md);
  const top = clamp(target ? beside : middleY - cardHeight / 2, highest, lowest - cardHeight);

  return (
    <View style={styles.fill}>
      <View
        style={[
          styles.shade,
          {
            borderTopWidth: Math.max(0, hole.y),
            borderLeftWidth: Math.max(0, hole.x),
            borderRightWidth: Math.max(0, window.width - holeRight),
            borderBottomWidth: Math.max(0, window.height - holeBottom),
          },
        ]}
      >
        {target && (
          <Tappable
            aria-hidden
            tabIndex={-1}
            label="Next"
            onPress={onTargetPress}
            style={styles.ring}
            testID="tour-ring"
          />
        )}
      </View>
      <View
        // Takes the first focus, which would otherwise ring Skip.
        tabIndex={-1}
        style={[
          styles.card,
          { left, top, width, maxHeight: lowest - highest, opacity: cardHeight > 0 ? 1 : 0 },
        ]}
        onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
      >
        {target && top === beside && (
          <View
            style={[
              styles.pointer,
              below ? styles.pointerUp : styles.pointerDown,
              { left: clamp(middleX - left - POINTER / 2, space.md, width - POINTER - space.md) },
            ]}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  shade: { flex: 1, borderColor: colors.scrim },
  ring: { flex: 1, margin: -1, borderWidth: 2, borderColor: colors.accent, borderRadius: radius.control },
  card: {
    position: "absolute",
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: LIFTED,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  pointer: {
    position: "absolute",
    width: POINTER,
    height: POINTER,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    transform: [{ rotate: "45deg" }],
  },
  pointerUp: { top: -POINTER / 2 - 1, borderTopWidth: 1, borderLeftWidth: 1 },
  pointerDown: { bottom: -POINTER / 2 - 1, borderBottomWidth: 1, borderRightWidth: 1 },
}));
