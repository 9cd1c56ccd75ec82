import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { type Glyph, Icon } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";
import { makeStyles } from "./theme";
import { radius, space, TOUCH_TARGET } from "./tokens";

interface Props extends Omit<TappableProps, "children"> {
  count?: number;
  leading?: ReactNode;
  trailingIcon?: Glyph;
}

export function Chip({ label, count, leading, trailingIcon, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const ink = rest.selected ? "accent" : "text";
  return (
    <Tappable
      label={count === undefined ? label : `${label}, ${count}`}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.chip, rest.selected && styles.selected]}>
        {leading}
        <Text variant="caption" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={rest.selected ? "accent" : "muted"} figures>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon glyph={trailingIcon} color={ink} size={16} />}
      </View>
    </Tappable>
  );
}

/** One line of chips or tiles that scrolls sideways, inset like the screen's content. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: 260, justifyContent: "center" },
  chip: {
    minHeight: 34,
    paddingHorizontal: space.md,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  label: { flexShrink: 1, fontSize: 14 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: space.sm, paddingHorizontal: space.lg },
}));
