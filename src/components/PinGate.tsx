import { useIsFocused, useNavigation } from "@react-navigation/native";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { type ReactNode, useEffect, useSyncExternalStore } from "react";
import { AppState, StyleSheet, View } from "react-native";

import { appSwitcher } from "@/platform/appSwitcher";
import { checkLock, currentLock, holdLockOpen, type Lock, setPin, useLock } from "@/store/lock";
import { Button } from "@/ui/Button";
import { cancelDialogs } from "@/ui/dialogs";
import { EmptyState } from "@/ui/EmptyState";
import { Icon } from "@/ui/Icon";
import { Progress } from "@/ui/Progress";
import { Screen } from "@/ui/Screen";
import { makeStyles } from "@/ui/theme";

import { ForgotPin } from "./ForgotPin";
import { HelpButton } from "./HelpButton";
import { AskPin, ChoosePin } from "./PinEntry";

function Challenge({ lock }: { lock: Lock }): ReactNode {
  useEffect(() => {
    if (currentLock().state !== "locked") void checkLock();
  }, []);
  switch (lock.state) {
    case "unset":
      return (
        <ChoosePin
          heading="Set a PIN"
          hint={
            lock.keptOrders
              ? "Your orders are here, but a PIN stays on its own device. Choose 4 to 6 digits."
              : "Choose 4 to 6 digits to keep customers and prices private."
          }
          onChosen={setPin}
        />
      );
    case "locked":
      return (
        <AskPin heading="Enter your PIN" hint="Orders and backups are locked." submitLabel="Unlock">
          <ForgotPin label="Forgot your PIN?" />
        </AskPin>
      );
    case "unavailable":
      return (
        <EmptyState
          icon={LockKeyhole}
          title="Can't check the PIN"
          message={`Your orders are safe and stay locked. Try again, or restart the device. ${lock.reason}`}
        >
          <Button kind="primary" label="Try again" onPress={() => void checkLock()} />
          <ForgotPin label="Reset the PIN" />
        </EmptyState>
      );
    default:
      return <Progress label="Opening" />;
  }
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

const isAway = (): boolean => AppState.currentState === "background" || AppState.currentState === "inactive";

function Unlocked({ focused, children }: { focused: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const away = useSyncExternalStore(subscribeToAppState, isAway);
  useEffect(() => {
    if (!focused) return undefined;
    const reveal = appSwitcher.hide();
    const release = holdLockOpen();
    return () => {
      reveal();
      release();
      if (currentLock().state !== "unlocked") cancelDialogs();
    };
  }, [focused]);
  return (
    <View style={styles.fill}>
      {children}
      {/* Also hides the frame that is drawn on coming back, before the timeout is checked. */}
      {away && (
        <View style={[StyleSheet.absoluteFill, styles.cover]} testID="privacy-cover">
          <Icon glyph={LockKeyhole} color="outline" size={48} />
        </View>
      )}
    </View>
  );
}

/**
 * Wraps a whole screen. While locked, the screen and its sheets are unmounted and not merely covered, so state that
 * must outlive a lock belongs in the component that renders the gate.
 */
export function PinGate({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const lock = useLock();
  const focused = useIsFocused();
  const navigation = useNavigation();
  if (lock.state === "unlocked") return <Unlocked focused={focused}>{children}</Unlocked>;
  const isTab = navigation.getState()?.type === "tab";
  return (
    <Screen
      title={title}
      onBack={isTab ? undefined : () => navigation.goBack()}
      actions={<HelpButton article="pin" />}
    >
      {focused && <Challenge lock={lock} />}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  cover: { alignItems: "center", justifyContent: "center", backgroundColor: colors.background },
}));
