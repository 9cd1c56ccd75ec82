import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { Text } from "./Text";
import { makeStyles, useColors } from "./theme";
import { radius, space } from "./tokens";

/** Long work in hand: a bar when `fraction` is known, and a spinner when it is not. */
export function Progress({ label, fraction }: { label: string; fraction?: number }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const percent = fraction === undefined ? undefined : Math.round(fraction * 100);
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.progress}>
      {percent === undefined ? (
        <ActivityIndicator color={colors.accent} aria-hidden />
      ) : (
        <View style={styles.track}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      )}
      <Text variant="caption" color="muted" centered>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  progress: { flexGrow: 1, justifyContent: "center", gap: space.sm, padding: space.lg },
  track: { height: 6, borderRadius: radius.control, overflow: "hidden", backgroundColor: colors.sunken },
  done: { height: 6, backgroundColor: colors.accent },
}));
