export type ArticleId =
  | "catalog"
  | "editor"
  | "remove-background"
  | "checks"
  | "production"
  | "orders"
  | "payments"
  | "backup"
  | "shop";

/** `**Save**` in any of these texts names a control, exactly as the app labels it. */
export interface Passage {
  heading?: string;
  /** Numbered, and shown before the paragraphs. */
  steps?: string[];
  paragraphs?: string[];
}

export interface Article {
  id: ArticleId;
  title: string;
  summary: string;
  /** Other words that a shop might search by. */
  keywords: string;
  passages: Passage[];
}
