import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { choose } from "@/ui/dialogs";
import { toastError } from "@/ui/toast";

const SAVE_WORDS = { title: "Save your changes?", save: "Save", discard: "Discard changes" };

interface Unsaved {
  /** Asked at the moment of leaving, when a save may be newer than the last render. */
  isUnsaved(this: void): boolean;
  /** Resolves to whether it saved. */
  save(this: void): Promise<boolean>;
  discard?(this: void): Promise<void>;
  /** For a form that does something other than save. */
  words?: typeof SAVE_WORDS;
}

/** While `guarded`, Back, the swipe and Android's button ask before a form's changes are dropped. */
export function useLeaveQuestion(
  guarded: boolean,
  { isUnsaved, save, discard, words = SAVE_WORDS }: Unsaved,
): void {
  const navigation = useNavigation();
  async function mayLeave(): Promise<boolean> {
    if (!isUnsaved()) return true;
    const answer = await choose({
      title: words.title,
      cancelLabel: "Keep editing",
      choices: [
        { value: "save", label: words.save, kind: "primary" },
        { value: "discard", label: words.discard, kind: "danger" },
      ],
    });
    if (answer === "discard") await discard?.();
    return answer === "save" ? save() : answer === "discard";
  }
  usePreventRemove(guarded, ({ data }) => {
    mayLeave().then((leave) => leave && navigation.dispatch(data.action), toastError);
  });
}
