import type { ComponentRef, ReactNode, Ref } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

export interface TappableProps extends Omit<PressableProps, "style" | "children" | "ref"> {
  /** What a screen reader says. */
  label: string;
  /** For one choice among several, or a thing that is on or off. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<ComponentRef<typeof View>>;
}

function selection(role: PressableProps["role"], selected: boolean | undefined): object {
  if (selected === undefined) return {};
  if (role === "radio" || role === "checkbox" || role === "switch") return { "aria-checked": selected };
  // ARIA has no selected button, and phones have no pressed one.
  return role === "button" && Platform.OS === "web"
    ? { "aria-pressed": selected }
    : { "aria-selected": selected };
}

/** The base of everything that can be tapped: it has a name, and it shows a press. */
export function Tappable({
  label,
  selected,
  role = "button",
  disabled,
  style,
  ...rest
}: TappableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.4 }]}
      {...selection(role, selected)}
      {...rest}
    />
  );
}
