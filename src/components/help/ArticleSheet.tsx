import type { ReactNode } from "react";

import { Sheet } from "@/ui/Sheet";

import { ArticleBody } from "./ArticleBody";
import { type ArticleId, findArticle } from "./articles";

interface Props {
  article: ArticleId;
  onClose(this: void): void;
}

export default function ArticleSheet({ article: id, onClose }: Props): ReactNode {
  const article = findArticle(id);
  return (
    article && (
      <Sheet visible title={article.title} onClose={onClose}>
        <ArticleBody article={article} />
      </Sheet>
    )
  );
}
