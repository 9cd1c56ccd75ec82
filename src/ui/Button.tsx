import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { type Glyph, Icon } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";
import { makeStyles, useColors } from "./theme";
import { type ColorName, radius, space, TOUCH_TARGET } from "./tokens";

export type ButtonKind = "primary" | "secondary" | "plain" | "danger";

interface Props extends Omit<TappableProps, "children"> {
  kind?: ButtonKind;
  icon?: Glyph;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
}

const INK: Record<ButtonKind, ColorName> = {
  primary: "onAccent",
  secondary: "text",
  plain: "accent",
  danger: "danger",
};

export function Button({ kind = "secondary", icon, busy, label, onPress, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[kind], style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={colors[INK[kind]]} aria-hidden />
      ) : (
        icon && <Icon glyph={icon} color={INK[kind]} size={20} />
      )}
      <Text variant="strong" color={INK[kind]} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  plain: { paddingHorizontal: space.sm },
  danger: { borderWidth: 1, borderColor: colors.danger },
}));
