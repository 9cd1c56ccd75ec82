import type { Article } from "./article";

export const CATALOG = [
  {
    id: "catalog",
    title: "Finding a hat",
    summary: "Search the catalog by number, brand or color.",
    keywords: "blank richardson yupoong filter favorite recent colorway",
    passages: [
      {
        steps: [
          "Type what you know: a style number such as 112, a brand, a color, or all three. A small typo is fine.",
          "Narrow the list with **Style**, **Brand** and **Color**. With a color chosen, each hat is shown in that color.",
          "Tap a hat to start a mockup on it.",
        ],
        paragraphs: [
          "Best sellers come first. The number after a colorway's name says how many more that hat comes in.",
        ],
      },
      {
        heading: "The hats you stock",
        paragraphs: [
          "Tap the heart on a hat, and **Favorites** shows only those. The last hats you used are under **Recent**, in the colorway you used.",
        ],
      },
      {
        heading: "Another colorway or hat",
        paragraphs: [
          "In the Editor, open **Hat** and tap a colorway. The first tile lists them all by name, with a search. **Change hat** moves the design to another model. Either way the patch and its placements stay as they are.",
          "Beanies, buckets and visors have fewer angles than caps. If your hat is not here, pick the nearest one or use a photo of it.",
        ],
      },
      {
        heading: "About the pictures",
        paragraphs: [
          "The pictures are our own renderings of each hat's construction, not the makers' photographs. Colors are approximate, so check a real blank when the shade matters. Brand names belong to their owners.",
        ],
      },
    ],
  },
] as const satisfies Article[];
