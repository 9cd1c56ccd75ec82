import Delete from "lucide-react-native/icons/delete";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { type ReactNode, useState } from "react";
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH, pinSchema } from "@/model/pin";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { makeStyles } from "@/ui/theme";
import { radius, space, TOUCH_TARGET, typeScale } from "@/ui/tokens";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];
const ROOMY_FROM_HEIGHT = 720;

interface Props {
  heading: string;
  hint: string;
  /** Takes the hint's place until the next digit. */
  error?: string;
  submitLabel: string;
  busy?: boolean;
  disabled?: boolean;
  onSubmit(this: void, pin: string): void;
  /** Goes under the keys. */
  children?: ReactNode;
}

function Dots({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  return Array.from({ length: Math.max(MIN_PIN_LENGTH, count) }, (_, index) => (
    <View key={index} style={[styles.dot, index < count && styles.filled]} />
  ));
}

/** Has keys of its own, since a phone's number pad would cover the tabs. A real keyboard types into the field. */
export function PinPad({
  heading,
  hint,
  error,
  submitLabel,
  busy,
  disabled,
  onSubmit,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const roomy = useWindowDimensions().height >= ROOMY_FROM_HEIGHT;
  const [pin, setPin] = useState("");
  const [focused, setFocused] = useState(false);
  const [mistake, setMistake] = useState<string>();
  const problem = mistake ?? (pin === "" || disabled ? error : undefined);

  function type(text: string): void {
    setMistake(undefined);
    setPin(text.replace(/\D/g, "").slice(0, MAX_PIN_LENGTH));
  }

  function submit(): void {
    if (busy || disabled) return;
    const checked = pinSchema.safeParse(pin);
    if (!checked.success) return setMistake(checked.error.issues[0]?.message);
    setPin("");
    onSubmit(pin);
  }

  const cell = [styles.cell, roomy && styles.roomyCell];
  const digitKey = (digit: string): ReactNode => (
    <Tappable
      key={digit}
      label={digit}
      disabled={disabled}
      onPress={() => type(pin + digit)}
      style={[cell, styles.key]}
    >
      <Text style={styles.digit}>{digit}</Text>
    </Tappable>
  );

  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={styles.pad}>
        {roomy && (
          <View style={styles.badge}>
            <Icon glyph={LockKeyhole} color="accent" size={28} />
          </View>
        )}
        <Text variant="title" role="heading" aria-level={2} centered>
          {heading}
        </Text>
        <Text
          color={problem ? "danger" : "muted"}
          role={problem ? (disabled ? "timer" : "alert") : undefined}
          centered
          figures
          style={styles.note}
          testID="pin-note"
        >
          {problem ?? hint}
        </Text>
        <View style={[styles.entry, focused && styles.focused]}>
          <Dots count={pin.length} />
          <TextField
            label="PIN"
            hideLabel
            caretHidden
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            value={pin}
            onChangeText={type}
            onSubmitEditing={submit}
            blurOnSubmit={false}
            editable={!disabled}
            aria-disabled={disabled}
            secureTextEntry
            autoFocus
            autoComplete="off"
            inputMode="none"
            containerStyle={[StyleSheet.absoluteFill, styles.input]}
            testID="pin-input"
          />
        </View>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits[0]} style={styles.row}>
            {digits.map(digitKey)}
          </View>
        ))}
        <View style={styles.row}>
          <Tappable
            label="Delete the last digit"
            disabled={disabled}
            onPress={() => type(pin.slice(0, -1))}
            style={cell}
          >
            <Icon glyph={Delete} size={26} />
          </Tappable>
          {digitKey("0")}
          <Button
            kind="primary"
            label={submitLabel}
            disabled={disabled || busy}
            onPress={submit}
            style={cell}
            testID="pin-submit"
          />
        </View>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  content: { flexGrow: 1, justifyContent: "center", alignItems: "center", padding: space.lg },
  pad: { width: "100%", maxWidth: 320, gap: space.sm },
  badge: {
    alignSelf: "center",
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.accentWash,
  },
  note: { minHeight: 2 * typeScale.body.lineHeight },
  entry: {
    alignSelf: "center",
    width: 200,
    height: TOUCH_TARGET,
    marginBottom: space.sm,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    borderBottomWidth: 2,
    borderBottomColor: "transparent",
  },
  focused: { borderBottomColor: colors.accent },
  // The dots are drawn beneath it, and the rule shows the focus. iOS sends no touches to a view any clearer.
  input: { opacity: Platform.OS === "ios" ? 0.011 : 0 },
  dot: { width: 16, height: 16, borderRadius: radius.round, borderWidth: 2, borderColor: colors.outline },
  filled: { borderColor: colors.text, backgroundColor: colors.text },
  row: { flexDirection: "row", gap: space.sm },
  cell: {
    flex: 1,
    minHeight: 52,
    paddingHorizontal: 0,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: "transparent",
  },
  roomyCell: { minHeight: 64 },
  key: { borderColor: colors.rule, borderRadius: radius.control, backgroundColor: colors.surface },
  digit: { fontFamily: typeScale.title.fontFamily, fontSize: 28, lineHeight: 34 },
}));
