import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import { type ReactNode, useState } from "react";

import { IconButton } from "@/ui/IconButton";
import { onDemand } from "@/ui/onDemand";

import type { ArticleId } from "./help/articles";

/** An article over the work in hand, for a screen that offers help from a menu. */
export const HelpSheet = onDemand(() => import("./help/ArticleSheet"));

/** Opens a sheet and not a screen, so it works from inside another sheet and leaves the work as it is. */
export function HelpButton({ article }: { article: ArticleId }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={CircleQuestionMark}
        label="Help"
        onPress={() => setOpen(true)}
        testID={`help-${article}`}
      />
      {open && <HelpSheet article={article} onClose={() => setOpen(false)} />}
    </>
  );
}
