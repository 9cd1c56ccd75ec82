import type { ReactNode } from "react";

import { Sheet } from "@/ui/Sheet";

import { ArticleBody } from "./ArticleBody";
import { type ArticleId, findArticle } from "./articles";

export function ArticleSheet({ id, onClose }: { id: ArticleId; onClose(this: void): void }): ReactNode {
  const article = findArticle(id);
  return (
    article && (
      <Sheet visible title={article.title} onClose={onClose}>
        <ArticleBody article={article} />
      </Sheet>
    )
  );
}
