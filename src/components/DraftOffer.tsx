import { useNavigation } from "@react-navigation/native";
import { formatDistanceToNow } from "date-fns/formatDistanceToNow";
import { useEffect } from "react";

import { hatLabel } from "@/catalog/hats";
import { clearDraft, readDraft } from "@/store/drafts";
import { openEditor } from "@/store/editorSession";
import { choose } from "@/ui/dialogs";
import { toastError } from "@/ui/toast";

/** Resolves to whether a draft was put in the editor. One that is left for later is offered at the next start. */
async function offerDraft(): Promise<boolean> {
  const draft = await readDraft();
  if (!draft) return false;
  const { mockup, savedAt } = draft;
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
  if (answer === "discard") return clearDraft(mockup.id).then(offerDraft);
  if (answer === "restore") openEditor(mockup, { unsaved: true });
  return answer === "restore";
}

/** Offers back, once at start-up, the work that the editor held when the app last ended. */
export function DraftOffer(): null {
  const navigation = useNavigation();
  useEffect(() => {
    offerDraft().then((restored) => restored && navigation.navigate("Editor"), toastError);
  }, [navigation]);
  return null;
}
