import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { choose } from "@/ui/dialogs";
import { toastError } from "@/ui/toast";

interface Unsaved {
  /** Asked at the moment of leaving, when a save may be newer than the last render. */
  isUnsaved(this: void): boolean;
  /** Resolves to whether it saved. */
  save(this: void): Promise<boolean>;
  discard?(this: void): Promise<void>;
}

/** While `guarded`, Back, the swipe and Android's button ask before a form's changes are dropped. */
export function useLeaveQuestion(guarded: boolean, { isUnsaved, save, discard }: Unsaved): void {
  const navigation = useNavigation();
  async function mayLeave(): Promise<boolean> {
    if (!isUnsaved()) return true;
    const answer = await choose({
      title: "Save your changes?",
      cancelLabel: "Keep editing",
      choices: [
        { value: "save", label: "Save", kind: "primary" },
        { value: "discard", label: "Discard changes", kind: "danger" },
      ],
    });
    if (answer === "discard") await discard?.();
    return answer === "save" ? save() : answer === "discard";
  }
  usePreventRemove(guarded, ({ data }) => {
    mayLeave().then((leave) => leave && navigation.dispatch(data.action), toastError);
  });
}
