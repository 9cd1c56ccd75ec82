import type { ReactNode } from "react";
import { View } from "react-native";

import { pendingUpdate } from "@/components/offlineCopy";
import { Button } from "@/ui/Button";
import { useSignal } from "@/ui/signal";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { space } from "@/ui/tokens";

/** Sits on the tab bar, which no editor or form shows, so a reload from here drops nothing. */
export function UpdateBar(): ReactNode {
  const styles = useStyles();
  const switchOver = useSignal(pendingUpdate);
  return (
    switchOver && (
      <View role="status" style={styles.bar}>
        <Text style={styles.words}>A new version is ready.</Text>
        <Button kind="plain" label="Update" onPress={switchOver} testID="update" />
      </View>
    )
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.accentWash,
  },
  words: { flexShrink: 1 },
}));
