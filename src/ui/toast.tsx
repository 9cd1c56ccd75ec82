import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "./Icon";
import { createSignal, useSignal } from "./signal";
import { Text } from "./Text";
import { makeStyles } from "./theme";
import { LIFTED, radius, space } from "./tokens";

const SHOWN_MS = { done: 2500, error: 7000 };
const HEADER_HEIGHT = 60;

const current = createSignal<{ message: string; tone: keyof typeof SHOWN_MS } | null>(null);

export const toast = (message: string): void => current.set({ message, tone: "done" });

/** Takes the words to show, or something that was thrown. */
export const toastError = (problem: unknown): void =>
  current.set({ message: problem instanceof Error ? problem.message : String(problem), tone: "error" });

export function CurrentToast(): ReactNode {
  const styles = useStyles();
  const shown = useSignal(current);
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  useEffect(() => {
    if (!shown) return undefined;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(() => current.set(null), SHOWN_MS[shown.tone]);
    return () => clearTimeout(timer);
  }, [shown]);
  if (!shown) return null;
  const failed = shown.tone === "error";
  return (
    <View style={[styles.lane, { top }]}>
      <View role="alert" style={[styles.toast, failed && styles.failed]} testID="toast">
        <Icon glyph={failed ? CircleAlert : CircleCheck} color="background" size={20} />
        <Text color="background" style={styles.message}>
          {shown.message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  lane: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: 480,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    boxShadow: LIFTED,
  },
  failed: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
