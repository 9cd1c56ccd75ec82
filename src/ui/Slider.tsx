import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SliderTrack } from "./SliderTrack";
import type { SliderTrackProps } from "./SliderTrack.types";
import { Text } from "./Text";
import { space } from "./tokens";

/** A label, the platform's own slider and its value, on one line. */
export function Slider(props: SliderTrackProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="label" color="muted" style={styles.label} aria-hidden>
        {props.label}
      </Text>
      <SliderTrack {...props} />
      <Text variant="caption" figures style={styles.value} aria-hidden>
        {props.valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  label: { minWidth: 68 },
  value: { minWidth: 52, textAlign: "right" },
});
