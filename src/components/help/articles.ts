import type { Article, ArticleId } from "./article";
import { DESIGNING } from "./designing";
import { MAKING, RUNNING } from "./running";

export const TOPICS: { title: string; articles: Article[] }[] = [
  { title: "Designing", articles: [...DESIGNING, ...MAKING] },
  { title: "Running the shop", articles: RUNNING },
];

export const ARTICLES: Article[] = TOPICS.flatMap((topic) => topic.articles);

export const findArticle = (id: ArticleId): Article | undefined =>
  ARTICLES.find((article) => article.id === id);
