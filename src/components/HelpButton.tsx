import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import { lazy, type ReactNode, Suspense, useState } from "react";

import { IconButton } from "@/ui/IconButton";

import type { ArticleId } from "./help/articles";

const ArticleSheet = lazy(async () => ({ default: (await import("./help/ArticleSheet")).ArticleSheet }));

/** An article over the work in hand, for a screen that offers help from a menu. */
export function HelpSheet({
  article,
  onClose,
}: {
  article: ArticleId;
  onClose(this: void): void;
}): ReactNode {
  return (
    <Suspense>
      <ArticleSheet id={article} onClose={onClose} />
    </Suspense>
  );
}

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
