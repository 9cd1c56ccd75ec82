import type { Article } from "./article";
import { CATALOG } from "./catalog";
import { DESIGNING } from "./designing";
import { JOBS } from "./jobs";
import { MAKING } from "./making";
import { ORDERS } from "./orders";
import { RUNNING, STARTING } from "./running";
import { SHOWING } from "./showing";

export const TOPICS = [
  { title: "Start here", articles: STARTING },
  { title: "Designing", articles: [...CATALOG, ...DESIGNING] },
  { title: "Saving and showing", articles: SHOWING },
  { title: "Logos and production", articles: MAKING },
  { title: "Orders and your data", articles: ORDERS },
  { title: "Proofs, prices and paperwork", articles: JOBS },
  { title: "The app", articles: RUNNING },
];

export type ArticleId = (typeof TOPICS)[number]["articles"][number]["id"];

export const ARTICLES = TOPICS.flatMap<Article<ArticleId>>((topic) => topic.articles);

export const findArticle = (id: ArticleId): Article | undefined =>
  ARTICLES.find((article) => article.id === id);
