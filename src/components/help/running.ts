import type { Article, ArticleId } from "./article";

const article = (
  id: ArticleId,
  title: string,
  keywords: string,
  summary: string,
  ...paragraphs: string[]
): Article => ({ id, title, keywords, summary, passages: [{ paragraphs }] });

export const MAKING: Article[] = [
  article(
    "editor",
    "Designing a patch",
    "shape material text logo move size export save",
    "Shape, material, lettering and logo.",
    "Use the panels under the hat to pick a shape and a material, and to add wording or a logo. With the whole hat in view, drag the patch to move it, pinch to size it and twist to turn it. Zoomed in, the same gestures move the wording or the logo.",
    "**Save** keeps the mockup in Saved. **Export** shares a picture of this view, of all angles or of the patch alone.",
  ),
  article(
    "remove-background",
    "Removing a logo's background",
    "jpeg transparent png screenshot",
    "Turn a JPEG into a usable logo.",
    "A logo must be a transparent PNG. When a customer sends another kind of picture, choose **Remove background** beside the error. Crop to the logo, adjust the tolerance, and tap an area to remove or keep it.",
  ),
  article(
    "checks",
    "Can it be made?",
    "warning small thin colors merrow",
    "What the warnings on a patch mean.",
    "The app warns about lettering that is too small, lines that are too thin, too many colors and art near the edge. Vendors' limits differ, so a warning never stops you.",
  ),
  article(
    "production",
    "Cut files and vendor sheets",
    "laser svg engrave pdf",
    "Files for the laser or the vendor.",
    "For a leather patch, **Export** has a cut file at true size: red cuts, blue scores and black engraves. Never laser PVC, since its fumes are toxic. For a bought-in patch, send the vendor sheet.",
  ),
];

export const RUNNING: Article[] = [
  article(
    "orders",
    "Taking an order",
    "pin status customer tax discount",
    "Lines, totals and status.",
    "Add hat lines, and logo lines for art or setup. The discount comes off before tax. An order moves forward one status at a time, and approving it freezes its designs.",
    "Orders are behind a PIN. It is a screen lock, not encryption, and in a browser its hash is kept in the browser's storage. A forgotten PIN can be reset only by wiping the order data.",
  ),
  article(
    "payments",
    "Payments and price breaks",
    "deposit balance quantity",
    "Deposits, the balance and suggested prices.",
    "Record each payment on the order to see the balance due. Price breaks count all of an order's hat lines together. They suggest a unit price and never replace one that you typed.",
  ),
  article(
    "backup",
    "Backing up your shop",
    "restore import export new phone",
    "One file holds the whole shop.",
    "Nothing goes to a cloud, so keep a backup file somewhere other than this device. It holds your customers' details. Importing one shows what it will replace, and keeps a safety copy.",
  ),
  article(
    "shop",
    "Your shop profile",
    "currency units tax name",
    "Name, currency, units and default tax.",
    "The shop profile in Settings sets the currency of orders, whether sizes are in inches or millimeters, and the tax that a new order starts with.",
  ),
];
