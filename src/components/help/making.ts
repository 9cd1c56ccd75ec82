import type { Article } from "./article";

export const MAKING = [
  {
    id: "remove-background",
    title: "Removing a logo's background",
    summary: "Turn a JPEG into a usable logo.",
    keywords: "jpeg transparent png screenshot",
    passages: [
      {
        paragraphs: [
          "A logo must be a transparent PNG. When a customer sends another kind of picture, choose **Remove background** beside the error. Crop to the logo, adjust the tolerance, and tap an area to remove or keep it.",
        ],
      },
    ],
  },
  {
    id: "checks",
    title: "Can it be made?",
    summary: "What the warnings on a patch mean.",
    keywords: "warning small thin colors merrow",
    passages: [
      {
        paragraphs: [
          "The app warns about lettering that is too small, lines that are too thin, too many colors and art near the edge. Vendors' limits differ, so a warning never stops you.",
        ],
      },
    ],
  },
  {
    id: "production",
    title: "Cut files and vendor sheets",
    summary: "Files for the laser or the vendor.",
    keywords: "laser svg engrave pdf",
    passages: [
      {
        paragraphs: [
          "For a leather patch, **Export** has a cut file at true size: red cuts, blue scores and black engraves. Never laser PVC, since its fumes are toxic. For a bought-in patch, send the vendor sheet.",
        ],
      },
    ],
  },
] as const satisfies Article[];
