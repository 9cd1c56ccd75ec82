import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { type Angle, ANGLE_LABELS } from "@/model/hat";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { palettes, space, TOUCH_TARGET } from "@/ui/tokens";

interface Props {
  angles: Angle[];
  value: Angle;
  onChange(this: void, angle: Angle): void;
  /** Each button's test id is this and its angle. */
  testID: string;
  style?: StyleProp<ViewStyle>;
}

/** The hat's angles in a row, for the foot of a stage. */
export function AngleSwitch({ angles, value, onChange, testID, style }: Props): ReactNode {
  return (
    <View role="group" aria-label="Angle" style={[styles.row, style]}>
      {angles.map((angle) => (
        <Tappable
          key={angle}
          label={ANGLE_LABELS[angle]}
          selected={angle === value}
          onPress={() => onChange(angle)}
          style={styles.angle}
          testID={`${testID}-${angle}`}
        >
          <Text variant="label" color={angle === value ? "accent" : "muted"} maxFontSizeMultiplier={1.3}>
            {ANGLE_LABELS[angle]}
          </Text>
          <View style={[styles.mark, angle === value && styles.marked]} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  angle: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: space.md,
    justifyContent: "center",
    gap: 2,
  },
  mark: { height: 2 },
  marked: { backgroundColor: palettes.light.accent },
});
