import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { LOGO_PROBLEMS, type LogoProblem, MAX_FILE_BYTES } from "@/model/logoFile";
import type { LogoLayer } from "@/model/patch";
import { images } from "@/platform/images";
import type { PickedImage } from "@/platform/picker.types";
import { type ImportedLogo, importLogo, type LogoVerdict } from "@/render/logo/importLogo";
import { saveErrorMessage } from "@/store/commit";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { onDemand } from "@/ui/onDemand";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";
import { useTask } from "@/ui/useTask";

import { HelpButton } from "./HelpButton";
import { pickImage } from "./pickImage";

const RemoveBackground = onDemand(() => import("./removeBackground/RemoveBackground"));

/** A stored logo, with the threshold and invert that suit it in one-color mode. */
export type PickedLogo = Pick<LogoLayer, "fileUri" | "visible" | "threshold" | "invert">;

interface LogoImport {
  pick(this: void, source: "gallery" | "files"): void;
  busy: boolean;
  /** Why the last file was refused, with Remove background where that can help. Null when there is nothing to say. */
  notice: ReactNode;
}

/** Picks a file and applies the upload rules. `onLogo` is called only for a logo that is safely in the image store. */
export function useLogoImport(onLogo: (logo: PickedLogo) => void): LogoImport {
  const { busy, run } = useTask();
  const [refused, setRefused] = useState<{ file: PickedImage; problem: LogoProblem } | null>(null);
  const [removing, setRemoving] = useState(false);

  async function accept({ png, visible, threshold, invert }: ImportedLogo): Promise<void> {
    const fileUri = await images.put(png, "png").catch((cause: unknown) => {
      throw new Error(saveErrorMessage(cause), { cause });
    });
    setRefused(null);
    setRemoving(false);
    onLogo({ fileUri, visible, threshold, invert });
  }

  async function take(file: PickedImage): Promise<void> {
    const verdict: LogoVerdict =
      file.sizeBytes > MAX_FILE_BYTES ? { problem: "tooManyBytes" } : await importLogo(await file.read());
    if ("logo" in verdict) await accept(verdict.logo);
    else setRefused({ file, problem: verdict.problem });
  }

  return {
    busy,
    pick(source) {
      // Some browsers never report a cancelled chooser, so the task starts only once there is a file.
      pickImage(source).then((file) => file && run(() => take(file)), toastError);
    },
    notice: refused && (
      <Notice tone="danger" message={LOGO_PROBLEMS[refused.problem].message} testID="logo-error">
        <View style={styles.wayOn}>
          <View style={styles.fill}>
            {refused.problem === "hasBackground" ? (
              <Button
                icon={WandSparkles}
                label="Remove background"
                onPress={() => setRemoving(true)}
                testID="logo-remove-background"
              />
            ) : (
              <Text variant="caption">{LOGO_PROBLEMS[refused.problem].advice}</Text>
            )}
          </View>
          <HelpButton article="logo-files" />
        </View>
        {removing && (
          <RemoveBackground file={refused.file} onDone={accept} onClose={() => setRemoving(false)} />
        )}
      </Notice>
    ),
  };
}

const styles = StyleSheet.create({
  wayOn: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
});
