import type { Article } from "./article";

export const SHOWING = [
  {
    id: "export",
    title: "Sharing a picture",
    summary: "Send the customer a picture of the mockup.",
    keywords: "share png image save",
    passages: [
      {
        paragraphs: [
          "**Save** keeps the mockup in Saved. **Export** shares a picture of this view, of all angles or of the patch alone.",
        ],
      },
    ],
  },
] as const satisfies Article[];
