import type { Article } from "./article";

export const RUNNING = [
  {
    id: "feedback",
    title: "Sending feedback",
    summary: "Tell us what went wrong, or what is missing.",
    keywords: "contact support bug queued",
    passages: [
      {
        paragraphs: [
          "In Settings, choose **Send feedback**. Only your message and the email that you type are sent.",
        ],
      },
    ],
  },
] as const satisfies Article[];
