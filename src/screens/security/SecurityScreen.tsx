import Check from "lucide-react-native/icons/check";
import KeyRound from "lucide-react-native/icons/key-round";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { HelpButton } from "@/components/HelpButton";
import { AskPin, ChoosePin } from "@/components/PinEntry";
import { PinGate } from "@/components/PinGate";
import type { ScreenProps } from "@/components/routes";
import { saveErrorMessage } from "@/store/commit";
import { changePin, lockNow } from "@/store/lock";
import { updateSettings, useSetting } from "@/store/settings";
import { Icon } from "@/ui/Icon";
import { ListRow, Section } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { toast, toastError } from "@/ui/toast";
import { space } from "@/ui/tokens";

const TITLE = "PIN and lock";
const TIMEOUTS_MIN = [0, 1, 5, 15, 30, 60];

function timeoutLabel(minutes: number): string {
  if (minutes === 0) return "Immediately";
  return `After ${minutes} ${minutes === 1 ? "minute" : "minutes"}`;
}

function ChangePin({ onDone }: { onDone(this: void): void }): ReactNode {
  const [proven, setProven] = useState(false);
  async function change(pin: string): Promise<void> {
    await changePin(pin);
    toast("PIN changed");
    onDone();
  }
  return (
    <Screen title="Change PIN" onBack={onDone}>
      {proven ? (
        <ChoosePin heading="Choose a new PIN" hint="Use 4 to 6 digits." onChosen={change} />
      ) : (
        <AskPin
          heading="Enter your current PIN"
          hint="Then choose a new one."
          submitLabel="Next"
          onRight={() => setProven(true)}
        />
      )}
    </Screen>
  );
}

function Timeouts(): ReactNode {
  const styles = useStyles();
  const current = useSetting("lockTimeoutMin");
  const choose = (lockTimeoutMin: number): void =>
    void updateSettings({ lockTimeoutMin }).catch((error: unknown) => toastError(saveErrorMessage(error)));
  return (
    <View role="radiogroup" aria-label="Lock timeout">
      {TIMEOUTS_MIN.map((minutes) => (
        <Tappable
          key={minutes}
          role="radio"
          label={timeoutLabel(minutes)}
          selected={minutes === current}
          onPress={() => choose(minutes)}
        >
          <ListRow
            title={timeoutLabel(minutes)}
            trailing={minutes === current && <Icon glyph={Check} color="accent" />}
          />
        </Tappable>
      ))}
      <Text variant="caption" color="muted" style={styles.note}>
        Orders lock after this long in the background or on other screens, and whenever the app starts. The
        PIN is a screen lock: it does not encrypt your orders or your backup files.
      </Text>
    </View>
  );
}

function Security({ onBack }: { onBack(this: void): void }): ReactNode {
  const [changing, setChanging] = useState(false);
  if (changing) return <ChangePin onDone={() => setChanging(false)} />;
  function lock(): void {
    onBack();
    lockNow();
    toast("Orders locked");
  }
  return (
    <Screen title={TITLE} onBack={onBack} actions={<HelpButton article="pin" />} scroll>
      <Section title="PIN">
        <ListRow icon={KeyRound} title="Change PIN" onPress={() => setChanging(true)} testID="pin-change" />
        <ListRow icon={LockKeyhole} title="Lock now" trailing={null} onPress={lock} />
      </Section>
      <Section title="Lock timeout">
        <Timeouts />
      </Section>
    </Screen>
  );
}

export default function SecurityScreen({ navigation }: ScreenProps<"Security">): ReactNode {
  return (
    <PinGate title={TITLE}>
      <Security onBack={() => navigation.goBack()} />
    </PinGate>
  );
}

const useStyles = makeStyles(() => ({ note: { padding: space.lg } }));
