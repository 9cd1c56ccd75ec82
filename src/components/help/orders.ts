import type { Article } from "./article";

export const ORDERS = [
  {
    id: "orders",
    title: "Taking an order",
    summary: "Lines, totals and status.",
    keywords: "pin status customer tax discount",
    passages: [
      {
        paragraphs: [
          "Add hat lines, and logo lines for art or setup. The discount comes off before tax. An order moves forward one status at a time, and approving it freezes its designs.",
          "Orders are behind a PIN. It is a screen lock, not encryption, and in a browser its hash is kept in the browser's storage. A forgotten PIN can be reset only by wiping the order data.",
        ],
      },
    ],
  },
  {
    id: "backup",
    title: "Backing up your shop",
    summary: "One file holds the whole shop.",
    keywords: "restore import export new phone",
    passages: [
      {
        paragraphs: [
          "Nothing goes to a cloud, so keep a backup file somewhere other than this device. It holds your customers' details. Importing one shows what it will replace, and keeps a safety copy.",
        ],
      },
    ],
  },
] as const satisfies Article[];
