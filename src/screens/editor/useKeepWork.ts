import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { AppState, Keyboard } from "react-native";

import { choiceOf, findColorway } from "@/catalog/hats";
import { useLeaveQuestion } from "@/components/useLeaveQuestion";
import { mockupPicture } from "@/render/pictures";
import { availableAngle } from "@/render/surfaces";
import { ANGLES } from "@/model/hat";
import type { Mockup } from "@/model/mockup";
import { leavePage } from "@/platform/leavePage";
import { saveErrorMessage } from "@/store/commit";
import { discardEdits, keepDraft } from "@/store/editorDraft";
import { editorMockup, editorSession, hasUnsavedChanges, markSaved } from "@/store/editorSession";
import { saveMockup } from "@/store/mockups";
import { rememberHat } from "@/store/usualHats";
import { toast, toastError } from "@/ui/toast";

/** Well inside the ten seconds of work that a crash may cost. */
const DRAFT_EVERY_MS = 3000;
/** Scaled down from what the stage has baked, so that saving waits for no bake of its own. */
const THUMBNAIL = { sizePx: 384, background: "studio", format: "jpg", hurried: true } as const;

let draftFailed = false;

/** Writes the draft now. A failure is reported once, and the next turn tries again. */
export function writeDraft(): void {
  keepDraft().then(
    () => (draftFailed = false),
    (error: unknown) => {
      if (!draftFailed) toastError(saveErrorMessage(error));
      draftFailed = true;
    },
  );
}

function isUnsaved(): boolean {
  const session = editorSession();
  return session !== null && hasUnsavedChanges(session);
}

async function store(mockup: Mockup): Promise<boolean> {
  try {
    const angle = availableAngle(mockup, ANGLES.find((view) => !mockup.leftOff.includes(view)) ?? "front");
    markSaved(mockup, await saveMockup(mockup, await mockupPicture(mockup, angle, THUMBNAIL)));
    toast("Mockup saved");
    const blank = findColorway(mockup);
    if (blank) rememberHat(choiceOf(blank));
    return true;
  } catch (error) {
    toastError(saveErrorMessage(error));
    return false;
  } finally {
    writeDraft();
  }
}

export interface Saver {
  saving: boolean;
  /** Resolves to whether it saved. A failure has been shown by then, and the editor is as it was. */
  save(this: void): Promise<boolean>;
}

/** Saving, drafts and the question on leaving: all that keeps the editor's work from being lost. */
export function useKeepWork(unsaved: boolean): Saver {
  const navigation = useNavigation();
  const [saving, setSaving] = useState(false);
  const last = useRef(Promise.resolve(true));

  function save(): Promise<boolean> {
    setSaving(true);
    Keyboard.dismiss();
    last.current = last.current.then(async () => {
      const mockup = editorMockup();
      const saved = mockup !== null && (await store(mockup));
      setSaving(false);
      return saved;
    });
    return last.current;
  }

  useEffect(() => {
    const timer = setInterval(writeDraft, DRAFT_EVERY_MS);
    const appState = AppState.addEventListener("change", (state) => state !== "active" && writeDraft());
    const stopOnBlur = navigation.addListener("blur", writeDraft);
    const stopGuard = leavePage.guard(() => {
      writeDraft();
      return isUnsaved();
    });
    return () => {
      clearInterval(timer);
      appState.remove();
      stopOnBlur();
      stopGuard();
      writeDraft();
    };
  }, [navigation]);

  useLeaveQuestion(unsaved, {
    isUnsaved,
    save,
    discard: () => discardEdits().catch((error: unknown) => toastError(saveErrorMessage(error))),
  });
  return { saving, save };
}
