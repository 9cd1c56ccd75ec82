import type { ReactNode } from "react";
import { Platform, StyleSheet, Switch, View } from "react-native";

import { Text } from "./Text";
import { useColors } from "./theme";
import { space, TOUCH_TARGET } from "./tokens";

interface Props {
  label: string;
  /** Leaves the switch alone, for a row that has its own title. */
  hideLabel?: boolean;
  value: boolean;
  onChange(this: void, value: boolean): void;
  disabled?: boolean;
  testID?: string;
}

const THUMB = Platform.select({
  web: { thumbColor: "#ffffff", activeThumbColor: "#ffffff" },
  default: { thumbColor: "#ffffff" },
});

export function Toggle({ label, hideLabel, value, onChange, disabled, testID }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {!hideLabel && (
        <Text style={styles.label} aria-hidden onPress={disabled ? undefined : () => onChange(!value)}>
          {label}
        </Text>
      )}
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.accent }}
        style={Platform.OS === "web" && styles.onWeb}
        testID={testID}
        {...THUMB}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: space.md },
  label: { flex: 1 },
  onWeb: { height: 26 },
});
