import type { FieldValues, UseFormHandleSubmit } from "react-hook-form";

import { saveErrorMessage } from "@/store/commit";
import { toastError } from "@/ui/toast";

/** Validates a form and then saves it, and resolves to whether it saved. A failed save is shown as a toast. */
export function submitter<Values extends FieldValues, Parsed>(
  handleSubmit: UseFormHandleSubmit<Values, Parsed>,
  save: (parsed: Parsed) => Promise<void>,
): () => Promise<boolean> {
  return async () => {
    let saved = false;
    await handleSubmit(async (parsed) => {
      await save(parsed);
      saved = true;
    })().catch((error: unknown) => toastError(saveErrorMessage(error)));
    return saved;
  };
}
