import MiniSearch from "minisearch";

import type { Article } from "@/components/help/article";
import { type ArticleId, ARTICLES } from "@/components/help/articles";

/** People type questions, and these words would match every article. */
const FILLER = new Set(
  "a an and are can do does for how i in is it me my of on or the to what where why with you".split(" "),
);
const SNIPPET_LEAD = 40;

const sentencesOf = (article: Article): string[] =>
  article.passages
    .flatMap(({ steps = [], paragraphs = [] }) => [...steps, ...paragraphs])
    .map((text) => text.replaceAll("**", ""));

const index = new MiniSearch({
  fields: ["title", "keywords", "headings", "text"],
  processTerm: (term) => (FILLER.has(term.toLowerCase()) ? null : term.toLowerCase()),
  searchOptions: {
    boost: { title: 4, keywords: 3, headings: 2 },
    prefix: true,
    fuzzy: (term) => (term.length > 4 ? 0.2 : false),
  },
});
index.addAll(
  ARTICLES.map((article, id) => ({
    id,
    title: article.title,
    keywords: article.keywords,
    headings: article.passages.map((passage) => passage.heading).join(" "),
    text: [article.summary, ...sentencesOf(article)].join(" "),
  })),
);

/** The text from just before the first found word, in the paragraph that holds the most of them. */
function snippetOf(article: Article, terms: string[]): string {
  const places = (text: string): number[] =>
    terms
      .map((term) => text.toLowerCase().search(new RegExp(`\\b${term.replace(/\W/g, ".")}`)))
      .filter((at) => at >= 0);
  const [best = ""] = sentencesOf(article).sort((a, b) => places(b).length - places(a).length);
  if (places(best).length === 0) return article.summary;
  const start = best.lastIndexOf(" ", Math.min(...places(best)) - SNIPPET_LEAD) + 1;
  const words = best.slice(start).split(" ");
  return `${start > 0 ? "…" : ""}${words.slice(0, 20).join(" ")}${words.length > 20 ? " …" : ""}`;
}

/** Articles with every word, or failing that with any, best first. */
export function searchHelp(query: string): { article: Article<ArticleId>; snippet: string }[] {
  const withEvery = index.search(query, { combineWith: "AND" });
  return (withEvery.length > 0 ? withEvery : index.search(query)).flatMap(({ id, terms }) => {
    const article = ARTICLES[id as number];
    return article ? { article, snippet: snippetOf(article, terms) } : [];
  });
}
