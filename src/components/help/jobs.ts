import type { Article } from "./article";

export const JOBS = [
  {
    id: "lineup",
    title: "One design on several hats",
    summary: "Show a patch on up to 12 hats, side by side.",
    keywords: "lineup colorways colors styles compare team multiple",
    passages: [
      {
        steps: [
          "In the editor, open **More** and choose **Lineup**.",
          "Tap **Colorways** and tap the colors that the customer wants, or tap **Another hat** for a different style.",
          "Go back and **Save**.",
        ],
        paragraphs: [
          "There is only one patch, so a change in the editor shows on every hat. It is the same size on all of them. If it is too large for one, such as a beanie, the lineup says so under that hat.",
          "Tap a hat and choose **Edit on this hat** to work on it in the editor, or **Remove from the lineup**.",
          "Every hat goes on the proof, and **Create order** starts with one line for each.",
        ],
      },
    ],
  },
  {
    id: "versions",
    title: "Going back to an earlier version",
    summary: "For when the customer says “go with the first one”.",
    keywords: "versions history revision restore undo previous original",
    passages: [
      {
        steps: [
          "In the editor, open **More** and choose **Versions**.",
          "Tap a version to see it large. **In the editor** swaps it with what you have now.",
          "Restore it, then **Save**.",
        ],
        paragraphs: [
          "Each save that changes the design keeps the one before. A new title or customer makes no new version.",
          "Restoring loses nothing: **Undo** takes it back, and saving gives it the next number. A mockup keeps its first version and its latest 20.",
        ],
      },
    ],
  },
  {
    id: "proof",
    title: "Sending a proof",
    summary: "One picture for the customer to approve.",
    keywords: "proof watermark approve text email card send",
    passages: [
      {
        paragraphs: [
          "In the editor, open **More** and choose **Proof**. The mockup is saved first, so the version on the card is one that you can go back to.",
          "The card shows every hat of the lineup, a close-up with the true size, the material, the exact wording, the version, the date and your shop. It goes out as one picture, ready to text or email.",
          "**Watermark** is on each time you open a proof, so that your design can't be taken clean to another shop. Switch it off for a customer who has paid.",
        ],
      },
    ],
  },
  {
    id: "approval",
    title: "Approval and reorders",
    summary: "Make what was approved, now and in eight months.",
    keywords: "approve freeze changed again repeat reorder duplicate",
    passages: [
      {
        paragraphs: [
          "When the customer says yes, set the order's **Status** to **Approved**. The order notes the day and keeps its own copy of each design. **Production files** and the job ticket use that copy.",
          "If the mockup changes afterward, the order says so and shows both. It goes on using the approved design until you tap **Approve again**.",
        ],
      },
      {
        heading: "The same again",
        paragraphs: [
          "Open the old order and tap **Reorder**, which is under **More** while the order is still open. You get a new pending order with the same lines, prices and approved designs, and no payments or due date. It works even if the mockup has been changed or deleted, and **Copy to Saved** brings a deleted one back to edit. A pending or cancelled order offers **Duplicate** instead.",
          "Remove the setup line if you waive it on a reorder.",
        ],
      },
    ],
  },
  {
    id: "payments",
    title: "Payments and price breaks",
    summary: "Deposits, the balance and suggested prices.",
    keywords: "deposit balance quantity paid owed discount tiers volume",
    passages: [
      {
        paragraphs: [
          "On a saved order, tap **Record a payment**. Type the amount, or tap the usual half down or the whole balance. The order and the list then show what is still due. The app only keeps the record: it takes no money.",
          "To correct a payment, remove it and record it again.",
        ],
      },
      {
        heading: "Price breaks",
        steps: [
          "In Settings, open **Price breaks** and tap **Add a break** for each quantity.",
          "Give each a **Price each**, and **Save**.",
        ],
        paragraphs: [
          "All of an order's hat lines count together, so three colors of 16 reach the price for 48. The order offers that price on each hat line, and never changes one unless you tap the offer.",
        ],
      },
    ],
  },
  {
    id: "paperwork",
    title: "Quotes, invoices and job tickets",
    summary: "PDFs for the customer and the bench, and a CSV for the books.",
    keywords: "pdf print estimate bill receipt work order blanks csv excel spreadsheet bookkeeper accountant",
    passages: [
      {
        paragraphs: [
          "An order's **Paperwork** has three PDFs. The **Quote** has pictures, prices, your terms and a line to sign. The **Invoice** has the payments and the balance in place of that line, and once it is paid it serves as the receipt.",
          "The **Job ticket** is for the bench. It lists the blanks to buy by model, colorway and size, the approved design and your notes, and has no prices. Use **Choose a blank** on each hat line so that like hats are added up.",
          "Pages are US Letter, or A4 if your shop profile is in millimeters. Latin, Greek and Cyrillic letters print. Emoji and other scripts, such as Chinese or Arabic, do not.",
        ],
      },
      {
        heading: "For the bookkeeper",
        paragraphs: [
          "**Export as CSV**, at the top of Orders, makes a spreadsheet of the orders that the list shows. Text that a spreadsheet would run as a formula, such as a phone number that starts with +, gets an apostrophe in front.",
        ],
      },
    ],
  },
  {
    id: "shop",
    title: "Your shop profile",
    summary: "Name, logo, currency, units, tax and terms.",
    keywords: "currency units tax name logo contact address terms inches millimeters",
    passages: [
      {
        paragraphs: [
          "Open **Shop profile** in Settings. Your **Shop name**, logo and **Contact** go on proofs, quotes, invoices and job tickets, and your **Terms** are on each quote and invoice. The logo prints on white, so choose a dark one.",
          "**Currency** changes how amounts are written and converts none of them. **Default tax** is what a new order starts with; existing orders keep their own.",
        ],
      },
    ],
  },
] as const satisfies Article[];
