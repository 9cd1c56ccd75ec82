import { type ComponentRef, type ReactNode, type Ref, useState } from "react";
import { Platform, type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from "react-native";

import { Text } from "./Text";
import { makeStyles, useColors, useScheme } from "./theme";
import { MAX_TEXT_SCALE, radius, space, TOUCH_TARGET, typeScale } from "./tokens";

export type TextFieldRef = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  /** An empty one marks the box and says nothing. */
  error?: string;
  hint?: string;
  /** Sit inside the box. A string, such as a unit, is set as muted text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextFieldRef>;
}

/** React Native Web selects only on a timer, for Safari's sake, which on a busy page takes in what was typed meanwhile. */
function selectAll(input: HTMLInputElement): void {
  const { value } = input;
  input.select();
  setTimeout(() => input.value === value && document.activeElement === input && input.select());
}

export function TextField(props: TextFieldProps): ReactNode {
  const {
    label,
    hideLabel,
    error,
    hint,
    leading,
    trailing,
    containerStyle,
    style,
    onFocus,
    onBlur,
    selectTextOnFocus,
    ...rest
  } = props;
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  const note = (error ?? hint) || undefined;
  return (
    <View style={[styles.field, containerStyle]}>
      {!hideLabel && (
        <Text variant="label" color="muted">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, error !== undefined && styles.invalid]}>
        {typeof leading === "string" ? <Text color="muted">{leading}</Text> : leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[styles.input, rest.multiline && styles.multiline, style]}
          selectTextOnFocus={selectTextOnFocus && Platform.OS !== "web"}
          onFocus={(event) => {
            if (selectTextOnFocus && Platform.OS === "web")
              selectAll(event.target as unknown as HTMLInputElement);
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...rest}
        />
        {typeof trailing === "string" ? <Text color="muted">{trailing}</Text> : trailing}
      </View>
      {note !== undefined && (
        <Text variant="caption" color={error ? "danger" : "muted"} role={error ? "alert" : undefined}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    color: colors.text,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
}));
