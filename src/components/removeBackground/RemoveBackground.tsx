import Crop from "lucide-react-native/icons/crop";
import ImageOff from "lucide-react-native/icons/image-off";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { HelpButton } from "@/components/HelpButton";
import type { CutoutSettings } from "@/model/cutout";
import type { PickedImage } from "@/platform/picker.types";
import type { ImportedLogo } from "@/render/logo/importLogo";
import { Button } from "@/ui/Button";
import { confirm } from "@/ui/dialogs";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { MessageHost } from "@/ui/MessageHost";
import { Overlay } from "@/ui/Overlay";
import { Progress } from "@/ui/Progress";
import { Screen } from "@/ui/Screen";
import { space } from "@/ui/tokens";
import { useTask } from "@/ui/useTask";

import { useCutout } from "./useCutout";
import { Workbench } from "./Workbench";

const TITLE = "Remove background";

interface Props {
  file: PickedImage;
  onDone(this: void, logo: ImportedLogo): Promise<void>;
  onClose(this: void): void;
}

/** The full-screen step that turns any picture into a transparent PNG logo. */
export default function RemoveBackground({ file, onDone, onClose }: Props): ReactNode {
  const opened = useCutout(file);
  const cutout = opened instanceof Error ? null : opened;
  const [steps, setSteps] = useState<{ settings: CutoutSettings; what?: string }[]>([]);
  const settings = steps.at(-1)?.settings ?? cutout?.start;
  const [cropping, setCropping] = useState(false);
  const { busy, run } = useTask();

  function change(changed: Partial<CutoutSettings>, what?: string): void {
    setSteps((before) => {
      const last = before.at(-1);
      const next = { settings: { ...(last?.settings ?? cutout!.start), ...changed }, what };
      return [...(what && last?.what === what ? before.slice(0, -1) : before), next];
    });
  }

  async function finish(): Promise<void> {
    const verdict = await cutout!.finish(settings!);
    if ("problem" in verdict) throw new Error("Nothing is left of the logo. Lower the tolerance, or undo.");
    await onDone(verdict.logo);
  }

  async function leave(): Promise<void> {
    const question = {
      title: "Discard this clean-up?",
      confirmLabel: "Discard",
      cancelLabel: "Keep working",
    };
    if (!busy && (steps.length === 0 || (await confirm({ ...question, danger: true })))) onClose();
  }

  return (
    <Overlay label={TITLE} align="center" onClose={() => void leave()}>
      <View style={styles.whole}>
        <Screen
          title={TITLE}
          onBack={() => void leave()}
          actions={
            <>
              <IconButton
                icon={Undo2}
                label="Undo"
                disabled={steps.length === 0}
                onPress={() => setSteps(steps.slice(0, -1))}
                testID="cutout-undo"
              />
              <HelpButton article="remove-background" />
            </>
          }
          footer={
            cutout && (
              <View style={styles.buttons}>
                <Button
                  icon={cropping ? undefined : Crop}
                  label={cropping ? "Done cropping" : "Crop"}
                  onPress={() => setCropping(!cropping)}
                  testID="cutout-crop"
                />
                <Button
                  style={styles.main}
                  kind="primary"
                  label="Use this logo"
                  busy={busy}
                  onPress={() => run(finish)}
                  testID="cutout-done"
                />
              </View>
            )
          }
          testID="remove-background"
        >
          {cutout && settings ? (
            <Workbench cutout={cutout} settings={settings} cropping={cropping} onChange={change} />
          ) : opened instanceof Error ? (
            <EmptyState icon={ImageOff} title="This picture can't be opened" message={opened.message}>
              <Button label="Go back" onPress={onClose} />
            </EmptyState>
          ) : (
            <Progress label="Opening the picture" />
          )}
        </Screen>
      </View>
      <MessageHost />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1, alignSelf: "stretch" },
  buttons: { flexDirection: "row", gap: space.sm },
  main: { flex: 1 },
});
