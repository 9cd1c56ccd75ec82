import type { ReactNode } from "react";

import { type Glyph, Icon } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { makeStyles } from "./theme";
import { type ColorName, radius, TOUCH_TARGET } from "./tokens";

interface Props extends Omit<TappableProps, "children"> {
  icon: Glyph;
  color?: ColorName;
  filled?: boolean;
  /** Draws a box, for a button that stands over a picture or beside a field. */
  boxed?: boolean;
}

export function IconButton({ icon, color, filled, boxed, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable style={[styles.button, boxed && styles.box, style]} {...rest}>
      <Icon glyph={icon} color={color ?? (rest.selected ? "accent" : "text")} filled={filled} />
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  box: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.rule },
}));
