import { useNavigation } from "@react-navigation/native";
import { formatDistanceToNow } from "date-fns/formatDistanceToNow";
import { useEffect } from "react";

import { hatLabel } from "@/catalog/hats";
import { clearDraft, type Draft, readDraft } from "@/store/drafts";
import { openEditor } from "@/store/editorSession";
import { getSettings } from "@/store/settings";
import { choose } from "@/ui/dialogs";
import { toastError } from "@/ui/toast";

/** Asks, and then opens the draft in the editor or deletes it. Null leaves it for later. */
export async function askAboutDraft({ mockup, savedAt }: Draft): Promise<"restore" | "discard" | null> {
  const name = mockup.title ? `“${mockup.title}”` : `a mockup (${hatLabel(mockup)})`;
  const answer = await choose({
    title: "Restore your draft?",
    message: `The app closed with unsaved changes to ${name} ${formatDistanceToNow(savedAt)} ago.`,
    cancelLabel: "Not now",
    choices: [
      { value: "restore", label: "Restore", kind: "primary", testID: "draft-restore" },
      { value: "discard", label: "Discard draft", kind: "danger", testID: "draft-discard" },
    ],
  });
  if (answer === "discard") await clearDraft(mockup.id);
  if (answer === "restore") openEditor(mockup, { unsaved: true });
  return answer;
}

/** Offers the drafts from the newest down, and resolves to whether one was put in the editor. */
export async function offerDrafts(): Promise<boolean> {
  const draft = await readDraft();
  const answer = draft && (await askAboutDraft(draft));
  return answer === "discard" ? offerDrafts() : answer === "restore";
}

/** Offers back, once at start-up, the work that the editor held when the app last ended. */
export function DraftOffer(): null {
  const navigation = useNavigation();
  useEffect(() => {
    // iOS cannot present a dialog beside the tour. The drafts wait in Saved.
    if (!getSettings().tourDone) return;
    offerDrafts().then((restored) => restored && navigation.navigate("Editor"), toastError);
  }, [navigation]);
  return null;
}
