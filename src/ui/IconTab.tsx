import type { ReactNode } from "react";

import { type Glyph, Icon } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";
import { makeStyles } from "./theme";

/** One tab of a bar: an icon over its name. */
export function IconTab({
  icon,
  ...tab
}: Omit<TappableProps, "children" | "style"> & { icon: Glyph }): ReactNode {
  const styles = useStyles();
  const ink = tab.selected ? "accent" : "muted";
  return (
    <Tappable role="tab" style={[styles.tab, tab.selected && styles.selected]} {...tab}>
      <Icon glyph={icon} color={ink} />
      <Text variant="label" color={ink} numberOfLines={1}>
        {tab.label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  tab: {
    flex: 1,
    maxWidth: 160,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    marginTop: -1,
    borderTopWidth: 2,
    borderTopColor: "transparent",
  },
  selected: { borderTopColor: colors.accent },
}));
