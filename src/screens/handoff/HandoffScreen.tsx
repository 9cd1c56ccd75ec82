import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { View } from "react-native";

import { HelpButton } from "@/components/HelpButton";
import { DrawnImage } from "@/components/pictures";
import type { ScreenProps } from "@/components/routes";
import { useLeaveQuestion } from "@/components/useLeaveQuestion";
import { ANGLES } from "@/model/hat";
import { share } from "@/platform/share";
import type { OutgoingFile } from "@/platform/share.types";
import { anglesOf } from "@/render/surfaces";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { makeStyles } from "@/ui/theme";
import { toast, toastError } from "@/ui/toast";
import { radius, space } from "@/ui/tokens";
import { useTask } from "@/ui/useTask";

import { promptFor } from "./prompt";
import { referenceFiles, referencesOf } from "./references";

const TILE_PX = 448;
const LEAVE_WORDS = { title: "Copy your edited prompt?", save: "Copy and leave", discard: "Discard edits" };

export default function HandoffScreen({ navigation, route }: ScreenProps<"Handoff">): ReactNode {
  const styles = useStyles();
  const units = useSetting("units");
  // A view without the patch would be no reference for it, so the first one that has it stands in.
  const { mockup, angle } = useMemo(() => {
    const { mockup: given, angle: wanted } = route.params;
    const wearing = [wanted, ...anglesOf(given)].find((view) => !given.leftOff.includes(view));
    return wearing
      ? { mockup: given, angle: wearing }
      : { mockup: { ...given, leftOff: [] }, angle: ANGLES[0] };
  }, [route.params]);
  const references = useMemo(() => referencesOf(mockup, angle), [mockup, angle]);
  const written = useMemo(() => promptFor(mockup, angle, units), [mockup, angle, units]);
  const [prompt, setPrompt] = useState(written);
  const [copied, setCopied] = useState(written);
  const files = useRef<OutgoingFile[]>(undefined);
  const task = useTask();

  async function copy(done: string): Promise<boolean> {
    const isCopied = await setStringAsync(prompt);
    if (isCopied) {
      setCopied(prompt);
      toast(done);
    } else toastError("The prompt could not be copied. Select its text and copy it from there.");
    return isCopied;
  }

  // Copying comes first, since a browser allows it only straight after a tap.
  async function send(): Promise<void> {
    await copy("Prompt copied. Paste it if it does not arrive with the images.");
    files.current ??= await referenceFiles(references);
    await share.files(files.current, prompt);
  }

  const atRisk = prompt !== written && prompt !== copied && prompt.trim() !== "";
  useLeaveQuestion(atRisk, {
    isUnsaved: () => atRisk,
    save: () => copy("Prompt copied"),
    words: LEAVE_WORDS,
  });

  const footer = (
    <View style={styles.row}>
      <Button
        icon={Copy}
        label="Copy"
        onPress={() => void copy("Prompt copied").catch(toastError)}
        testID="handoff-copy"
      />
      <Button
        kind="primary"
        icon={share.verb === "Share" ? Share : Download}
        label={share.verb === "Share" ? "Share" : "Download images"}
        busy={task.busy}
        onPress={() => task.run(send)}
        style={styles.fill}
        testID="handoff-share"
      />
    </View>
  );
  return (
    <Screen
      title="AI handoff"
      onBack={() => navigation.goBack()}
      actions={<HelpButton article="handoff" />}
      footer={footer}
      scroll
      padded
    >
      <Text color="muted">
        Send these images and the prompt to an AI image app of your choice, for a photo-style picture. The
        title and the customer’s name are left out.
      </Text>
      <View style={styles.row}>
        {references.map(({ subject, label, draw }, index) => (
          <View key={subject} style={styles.reference}>
            <View
              style={[
                styles.tile,
                subject === "logo" && [styles.logo, { backgroundColor: mockup.patch.fillColor }],
              ]}
            >
              <DrawnImage
                cacheKey={`${route.key} ${subject}`}
                draw={() => draw(TILE_PX, true)}
                label={`Image ${index + 1}, the ${subject}`}
                style={styles.fill}
                testID={`handoff-${subject}`}
              />
            </View>
            <Text variant="label" color="muted" aria-hidden>
              {index + 1} · {label}
            </Text>
          </View>
        ))}
      </View>
      <TextField
        label="Prompt"
        value={prompt}
        onChangeText={setPrompt}
        multiline
        style={styles.prompt}
        testID="handoff-prompt"
      />
      {prompt !== written && (
        <Button kind="plain" label="Undo my edits" onPress={() => setPrompt(written)} style={styles.reset} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: "row", gap: space.sm },
  fill: { flex: 1 },
  reference: { flex: 1, maxWidth: 224, gap: space.xs },
  tile: { aspectRatio: 1, overflow: "hidden", borderRadius: radius.control, backgroundColor: colors.stage },
  // On the patch's own color, since a logo was chosen to show against that.
  logo: { padding: space.md },
  prompt: { minHeight: 400 },
  reset: { alignSelf: "flex-start" },
}));
