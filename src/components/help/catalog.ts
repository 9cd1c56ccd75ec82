import type { Article } from "./article";

export const CATALOG = [
  {
    id: "catalog",
    title: "Finding a hat",
    summary: "Search the catalog by number, brand or color.",
    keywords: "blank richardson yupoong filter favorite recent colorway",
    passages: [
      {
        heading: "About the pictures",
        paragraphs: [
          "The pictures are our own renderings of each hat's construction, not the makers' photographs. Colors are approximate, so check a real blank when the shade matters. Brand names belong to their owners.",
        ],
      },
    ],
  },
] as const satisfies Article[];
