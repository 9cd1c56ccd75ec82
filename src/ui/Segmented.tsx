import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { makeStyles } from "./theme";
import { radius, space, TOUCH_TARGET } from "./tokens";

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange(this: void, value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value>({ label, options, value, onChange, style }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.label}
            label={option.label}
            selected={selected}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="label" color={selected ? "background" : "text"} centered>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { flexDirection: "row", borderRadius: radius.control, backgroundColor: colors.sunken },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    justifyContent: "center",
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.text },
}));
