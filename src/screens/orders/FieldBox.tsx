import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { radius, space, TOUCH_TARGET } from "@/ui/tokens";

/** The label, frame and error of a text field, for a value that is picked. */
export function FieldBox({
  label,
  error,
  children,
}: {
  label: string;
  error?: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <View style={[styles.box, error !== undefined && styles.invalid]}>{children}</View>
      {error !== undefined && (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

/** For what is tapped inside the frame. */
export const FILLS_BOX = {
  flex: 1,
  minHeight: TOUCH_TARGET,
  paddingHorizontal: space.md,
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "space-between",
} as const;

const useStyles = makeStyles((colors) => ({
  field: { flexGrow: 1, flexBasis: 150, gap: space.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
}));
