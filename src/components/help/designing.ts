import type { Article } from "./article";

export const DESIGNING = [
  {
    id: "editor",
    title: "Designing a patch",
    summary: "From a layout to the customer's own patch, in a minute.",
    keywords: "editor layout template start sample shape size inches millimeters undo redo",
    passages: [
      {
        steps: [
          "Under **Shape**, tap one of the **Layouts**.",
          "Under **Text**, type over the sample lines. Or under **Logo**, choose the customer's file.",
          "Under **Patch**, pick the **Material** and its **Color**.",
          "Tap **Save**.",
        ],
        paragraphs: [
          "Your own wording and logo come along to any other layout, so try a few. Sample lines that you have not changed stay behind.",
        ],
      },
      {
        heading: "Shape and size",
        paragraphs: [
          "**Presets** has the common shapes. Under **Size**, tap a usual size or type a **Width** and **Height** from 0.5 to 6 inches. Fractions such as 2 1/4 work, and so do millimeters. The link between the two fields keeps the proportions.",
          "The size over the hat is the size that gets made.",
        ],
      },
      {
        heading: "Material, border and stitching",
        paragraphs: [
          "Each material comes with its usual edge, which you can change under **Border** and **Stitching**. Merrow is a rounded rope of thread, satin is a flat band, and raw is the cut edge itself.",
          "On leather, **Color** shows the leatherette sheets, each with the color that a laser leaves on it. For any other color, tap the palette before the swatches, then mix it or type its hex code.",
        ],
      },
      {
        heading: "Placing it on the hat",
        paragraphs: [
          "With the whole hat in view, drag the patch to move it, pinch to size it and twist to turn it. It clicks onto the center lines. **Placement**, under **Hat**, has sliders and arrows for the same, and **Reset placement**.",
          "Each angle keeps its own placement. Angled follows the front until you move the patch there. Side, back and top are only previews until you move or size the patch on them, which adds a second patch to the job. A switch under **Placement** leaves the patch off a view.",
        ],
      },
      {
        heading: "Changing your mind",
        paragraphs: [
          "**Undo** and **Redo**, over the hat, go through every change. On a computer, Ctrl+Z works too.",
        ],
      },
    ],
  },
  {
    id: "lettering",
    title: "Wording and logos",
    summary: "Lines, fonts, arches, and a logo's colors.",
    keywords:
      "text font arch curve outline spacing logo colorize engrave threshold invert move rotate resize",
    passages: [
      {
        heading: "Wording",
        paragraphs: [
          "**Wording** has a field for each line, of up to 40 characters. **Add a line** adds one, up to 12, and **Remove samples** clears what is left of the layout's own words.",
          "Tap a line, on the patch or in the list, and the other tools work on that one. **Arch** sets it along the top or bottom edge. A line shrinks as you type so that it fits, until you set its **Size** yourself.",
          "If a font lacks a character, a note under the line names it, and the patch leaves it out.",
        ],
      },
      {
        heading: "A logo's colors",
        paragraphs: [
          "**Keep colors** shows the file as it is. **Colorize** turns all of it one color, which suits a simple mark. **One color** keeps the dark parts and drops the light ones, so lettering inside a badge survives. Adjust that under **Detail**.",
          "On leather, wording and logos in the color named **Engraved** are burnt in. Any other color is printed on.",
        ],
      },
      {
        heading: "Moving things on the patch",
        paragraphs: [
          "Under **Text** and **Logo** the picture zooms in, and gestures move the wording or logo instead of the patch. Drag to move, and pinch or twist to size and turn. With one finger, drag the dot at the corner.",
          "A line appears when it is centered or level. **Position** has arrows for small steps, and for a logo, **Fit inside the patch**.",
        ],
      },
    ],
  },
  {
    id: "outline",
    title: "A shape of your own",
    summary: "Draw an outline, or cut the patch around its logo.",
    keywords: "custom outline points draw die cut contour margin rounded corners crosses",
    passages: [
      {
        heading: "Drawing",
        steps: [
          "Under **Shape**, open **Custom** and tap **Draw outline**.",
          "Tap each corner in turn, or tap **Start from this shape**. Each square of the grid is a quarter inch.",
          "Drag a point to move it, or tap a side to add one there. The trash can removes the chosen point.",
          "Soften the corners with **Rounding**, then tap **Use this outline**.",
        ],
        paragraphs: [
          "An outline has 3 to 40 points. One that crosses itself cannot be cut, so the two sides turn red until you move them apart.",
        ],
      },
      {
        heading: "Cutting around a logo",
        paragraphs: [
          "**Cut to logo** follows the edge of the logo and any wording, in one piece. **Cut margin** is how far outside it runs. If you change the art afterward, cut again. **Edit outline** lets you move the points.",
        ],
      },
    ],
  },
] as const satisfies Article[];
