import type { Article } from "./article";

export const DESIGNING = [
  {
    id: "editor",
    title: "Designing a patch",
    summary: "Shape, material, lettering and logo.",
    keywords: "shape material text logo move size export save",
    passages: [
      {
        paragraphs: [
          "Use the panels under the hat to pick a shape and a material, and to add wording or a logo. With the whole hat in view, drag the patch to move it, pinch to size it and twist to turn it. Zoomed in, the same gestures move the wording or the logo.",
          "**Save** keeps the mockup in Saved. **Export** shares a picture of this view, of all angles or of the patch alone.",
        ],
      },
    ],
  },
] as const satisfies Article[];
