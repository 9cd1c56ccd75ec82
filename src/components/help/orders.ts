import type { Article } from "./article";

export const ORDERS = [
  {
    id: "orders",
    title: "Taking an order",
    summary: "Customer, hats, totals and status.",
    keywords: "status customer tax discount due date overdue search cancel delete line quantity price",
    passages: [
      {
        steps: [
          "Open the Orders tab and tap **New order**. Or choose **Create order** on a mockup to have its customer and hats filled in.",
          "Type the customer's name. Earlier customers are suggested, with their phone and email.",
          "Add a hat line for each style, color and size, and a logo line for art, setup or loose patches. **Link a mockup** puts the design on the line.",
          "Enter a **Discount**, **Tax** and **Due date** if there are any, and tap **Save**. The order takes the next number.",
        ],
      },
      {
        heading: "How the total is worked out",
        paragraphs: [
          "The discount is an amount, and comes off before tax. Tax can have three decimals, such as 8.875, and is rounded once, to the nearest cent. Type prices as you like: 8.50, 8,50 and $8.50 are the same.",
        ],
      },
      {
        heading: "Status",
        paragraphs: [
          "An order moves forward one step at a time: **Pending**, **Approved**, **In production**, **Ready**, **Completed**. Approving it freezes its designs as they are that day.",
          "A completed order can only be reopened as ready. Any other order can be cancelled, and a cancelled one can be duplicated but not reopened.",
        ],
      },
      {
        heading: "Finding an order",
        paragraphs: [
          "Search by name, phone, email or order number, or tap a status. **Overdue** shows open orders past their due date. Work in hand is listed with the soonest due first.",
        ],
      },
      {
        heading: "If you are interrupted",
        paragraphs: [
          "What you type is kept as you go. After a lock, it is there again once you enter the PIN. If the app closes before you save, the order waits at the top of the list.",
        ],
      },
    ],
  },
  {
    id: "pin",
    title: "The PIN on your orders",
    summary: "Locking, changing the PIN, and what to do if you forget it.",
    keywords: "password passcode forgot reset lock timeout private security erase wipe locked out",
    passages: [
      {
        paragraphs: [
          "A PIN of 4 to 6 digits guards orders and backups, so you can hand the phone to a customer. They lock when the app starts, when you tap **Lock now**, and after five minutes in the background or on other screens.",
          "**PIN and lock** in Settings has **Change PIN** and the **Lock timeout**.",
          "Five wrong tries bring a wait of 30 seconds, and each wrong try after that doubles it. Closing the app does not end the wait.",
        ],
      },
      {
        heading: "If you forget it",
        steps: [
          "Tap **Forgot your PIN?** and type ERASE. This erases every order, payment and approval on the device, in the safety copy too. Mockups and patches stay, except in a shop that was set aside, which is deleted whole.",
          "Set a new PIN.",
          "If you have a backup, import it to bring the orders back. It replaces your mockups too, so export a backup first if you have made new ones.",
        ],
      },
      {
        heading: "What it does not do",
        paragraphs: [
          "The PIN is a screen lock, not encryption. A backup file, an invoice or a spreadsheet that has left the app can be read without it, and erasing orders does not reach those.",
          "Mockups and the customer names on them, your shop profile and your price breaks are not behind the PIN.",
          "A phone keeps a salted hash of the PIN in its keystore. A browser keeps the hash in its own storage, where anyone who can use the browser's developer tools can get past it. A browser also decides for itself when erased orders are overwritten on the disk.",
        ],
      },
    ],
  },
  {
    id: "backup",
    title: "Backing up your shop",
    summary: "One file holds the whole shop, and moves it to a new phone.",
    keywords: "restore import export new phone transfer lost safety copy zip cloud repair damaged",
    passages: [
      {
        paragraphs: [
          "Your shop is only on this device. It is kept out of iCloud and Google backups, so a lost phone is a lost shop unless you have a backup file. The app reminds you after your first order, and weekly while there is new work.",
        ],
      },
      {
        heading: "Make a backup",
        steps: [
          "In Settings, open **Backup** and tap **Export backup**. The app checks the file before it hands it over.",
          "Save or send it somewhere other than this device.",
        ],
        paragraphs: [
          "The file holds your mockups, patches, orders, logos, photos and shop settings. It has no password, and anyone who has it can read your customers' details.",
        ],
      },
      {
        heading: "Move to a new phone",
        steps: [
          "Get the backup file onto the new phone, open **Backup** there and set a PIN. The old PIN does not travel.",
          "Tap **Import backup** and choose the file. You see what it holds beside what it would replace.",
          "Tap **Replace my shop with this backup**.",
        ],
        paragraphs: [
          "An import replaces the shop and does not merge with it. What was there is kept, and **Restore safety copy** switches back. A damaged file is refused, and nothing changes.",
        ],
      },
      {
        heading: "If your shop does not open",
        paragraphs: [
          "Do not remove the app. Use **Try again** or **Repair**, whichever is offered. Failing that, **Start from a backup** sets the damaged shop aside untouched and opens an empty one for you to import into.",
        ],
      },
    ],
  },
] as const satisfies Article[];
