import type { Article } from "./article";

export const JOBS = [
  {
    id: "payments",
    title: "Payments and price breaks",
    summary: "Deposits, the balance and suggested prices.",
    keywords: "deposit balance quantity",
    passages: [
      {
        paragraphs: [
          "Record each payment on the order to see the balance due. Price breaks count all of an order's hat lines together. They suggest a unit price and never replace one that you typed.",
        ],
      },
    ],
  },
  {
    id: "shop",
    title: "Your shop profile",
    summary: "Name, currency, units and default tax.",
    keywords: "currency units tax name",
    passages: [
      {
        paragraphs: [
          "The shop profile in Settings sets the currency of orders, whether sizes are in inches or millimeters, and the tax that a new order starts with.",
        ],
      },
    ],
  },
] as const satisfies Article[];
