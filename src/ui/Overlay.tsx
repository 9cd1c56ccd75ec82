import { type ReactNode, useEffect, useState } from "react";
import { Modal, Platform, Pressable, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { useColors } from "./theme";
import { useBrowserBack } from "./useBrowserBack";

// iOS refuses to present anything, its own share sheet too, while a modal is still on its way out.
const DISMISS_MS = Platform.OS === "ios" ? 400 : 0;
let clearAt = 0;

/** Resolves once the overlay that is being closed has gone. */
export const afterOverlayCloses = (): Promise<void> =>
  DISMISS_MS === 0 ? Promise.resolve() : new Promise((resolve) => setTimeout(resolve, DISMISS_MS));

interface Props {
  label: string;
  align: "bottom" | "center";
  onClose(this: void): void;
  children: ReactNode;
}

/** Dims the screen and holds a sheet or a dialog above it and above the keyboard, for as long as it is mounted. */
export function Overlay({ label, align, onClose, children }: Props): ReactNode {
  const backgroundColor = useColors().scrim;
  useBrowserBack(onClose);
  const [presented, setPresented] = useState(DISMISS_MS === 0);
  useEffect(() => {
    const timer = setTimeout(() => setPresented(true), Math.max(0, clearAt - Date.now()));
    return () => {
      clearTimeout(timer);
      clearAt = Date.now() + DISMISS_MS;
    };
  }, []);
  return (
    <Modal
      transparent
      visible={presented}
      aria-label={label}
      animationType={Platform.OS === "web" ? "none" : "fade"}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={[styles.content, styles[align]]}>
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, alignItems: "center", pointerEvents: "box-none" },
  bottom: { justifyContent: "flex-end" },
  center: { justifyContent: "center" },
});
