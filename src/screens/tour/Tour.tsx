import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { AccessibilityInfo, Modal, ScrollView, StyleSheet, View } from "react-native";

import type { Settings } from "@/model/settings";
import { saveErrorMessage } from "@/store/commit";
import { getSettings, updateSettings, useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";
import { Toggle } from "@/ui/Toggle";
import { space } from "@/ui/tokens";

import { Spotlight } from "./Spotlight";
import { STEPS } from "./steps";
import { useTargetFrame } from "./useTargetFrame";

function Steps(): ReactNode {
  const navigation = useNavigation();
  const [index, setIndex] = useState(0);
  const [crashReports, setCrashReports] = useState(getSettings().crashReports);
  const [gaveUp, setGaveUp] = useState(false);
  const step = STEPS[index] ?? STEPS[0];
  const isLast = index === STEPS.length - 1;
  const target = useTargetFrame(step.targets);

  function goTo(next: number): void {
    const { tab, title, message } = STEPS[next] ?? STEPS[0];
    navigation.navigate("Tabs", { screen: tab });
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
    setIndex(next);
  }

  function finish(answers: Partial<Settings>): void {
    if (step.tab !== "Design") navigation.navigate("Tabs", { screen: "Design" });
    updateSettings({ ...answers, tourDone: true }).catch((error: unknown) => {
      // A full disk must not hold the user in the tour.
      setGaveUp(true);
      toastError(saveErrorMessage(error));
    });
  }

  return (
    <Modal
      transparent
      visible={!gaveUp}
      aria-label="Tour"
      onRequestClose={() => (index > 0 ? goTo(index - 1) : finish({}))}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
    >
      <Spotlight target={target} onTargetPress={() => goTo(index + 1)}>
        <ScrollView contentContainerStyle={styles.words}>
          <Text variant="label" color="accent" figures>
            {index + 1} of {STEPS.length}
          </Text>
          <View aria-live="polite" style={styles.step}>
            <Text variant="title" role="heading" aria-level={2} testID="tour-title">
              {step.title}
            </Text>
            <Text>{step.message}</Text>
          </View>
          {isLast && (
            <Toggle
              label="Send crash reports"
              value={crashReports}
              onChange={setCrashReports}
              testID="tour-crash-reports"
            />
          )}
        </ScrollView>
        <View style={styles.buttons}>
          <Button kind="plain" label="Skip" onPress={() => finish({})} testID="tour-skip" />
          <View style={styles.spacer} />
          {index > 0 && <Button label="Back" onPress={() => goTo(index - 1)} testID="tour-back" />}
          <Button
            kind="primary"
            label={isLast ? "Done" : "Next"}
            onPress={() => (isLast ? finish({ crashReports }) : goTo(index + 1))}
            style={styles.next}
            testID="tour-next"
          />
        </View>
      </Spotlight>
    </Modal>
  );
}

/** Shown over the real tabs until it is finished or skipped. Settings replays it by clearing `tourDone`. */
export function Tour(): ReactNode {
  return !useSetting("tourDone") && <Steps />;
}

const styles = StyleSheet.create({
  words: { padding: space.lg, paddingBottom: space.xs, gap: space.xs },
  step: { gap: space.sm },
  buttons: {
    flexDirection: "row",
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.md,
    paddingLeft: space.sm,
  },
  spacer: { flex: 1 },
  next: { minWidth: 88 },
});
