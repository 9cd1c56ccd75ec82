import type { Article } from "./article";

export const STARTING = [
  {
    id: "first-job",
    title: "Your first job",
    summary: "From a blank hat to an order: the steps of the Quick Start video, in writing.",
    keywords: "quick start begin basics tutorial transcript getting started new",
    passages: [
      {
        steps: [
          "In **Design**, search by number, brand or color, and tap the hat. Try its colorways under **Hat**.",
          "Under **Shape**, choose a shape or draw your own.",
          "Under **Logo**, add the customer's logo from a transparent PNG. Under **Text**, type the wording.",
          "Under **Patch**, see it in thread, PVC or engraved leather.",
          "Drag the patch to move it, pinch to size it and twist to turn it. Its true size shows above the hat. The buttons below the hat turn it to another angle.",
          "**Save** keeps the mockup in **Saved**. **Export** sends a picture, and has the files to make the patch.",
          "When the customer says yes, choose **More**, then **Create order**. Add the name, quantity and price, and **Save**. The first time, the app asks you to set a PIN.",
        ],
        paragraphs: ["It all stays on this device, so keep a backup: open **Settings**, then **Backup**."],
      },
    ],
  },
] as const satisfies Article[];

export const RUNNING = [
  {
    id: "settings",
    title: "Settings",
    summary: "What each row of Settings is for, and how to switch to dark mode.",
    keywords: "dark mode light theme appearance night options preferences tour version licenses text size",
    passages: [
      {
        heading: "Your shop",
        paragraphs: [
          "**Shop profile** has the name and logo on your proofs and invoices, with your currency, units and tax. **Price breaks** suggests a unit price by quantity.",
          "**PIN and lock** changes the PIN and how soon orders lock. **Backup** writes your whole shop to one file, or brings it back from one.",
        ],
      },
      {
        heading: "Light and dark",
        paragraphs: [
          "Under **Appearance**, **System** follows your device, and **Light** or **Dark** keeps the app that way. Hats always stand on a light background, so that black ones are easy to see. Pictures that you send look the same either way.",
        ],
      },
      {
        heading: "Getting help",
        paragraphs: [
          "**Quick Start video** shows a whole job, and **Replay tour** points out the tabs again. **Help articles** can be searched, and the question mark on a screen opens the article about it. None of them needs a connection.",
          "**Version** tells you which release you have. **Licenses** credits the fonts and software that the app is built with.",
        ],
      },
    ],
  },
  {
    id: "privacy",
    title: "Privacy and crash reports",
    summary: "What stays on this device, and the little that can leave it.",
    keywords: "data cloud account tracking analytics private secure sentry error crashed went wrong",
    passages: [
      {
        heading: "What stays here",
        paragraphs: [
          "Your designs, logos, photos, customers and orders are kept on this device. There is no account and no tracking, and they are left out of your phone's cloud backup.",
          "They leave only when you share or export them, and go only to the app or folder that you pick. So a lost device is a lost shop, unless you keep a backup file somewhere else.",
        ],
      },
      {
        heading: "Crash reports",
        paragraphs: [
          "**Send crash reports** in Settings is off until you turn it on. While it is on, a failure sends a report to Sentry, the service that collects them for us.",
          "A report says where in the app's code the failure was, with the versions of the app and the system. A crash on a phone also gives the phone's model and state, such as its free memory. A report never holds a design, a customer, an order or a picture of the screen.",
          "Reports wait for a connection if there is none. Turn the switch off, and no more are sent.",
        ],
      },
      {
        heading: "If the app says “Something went wrong”",
        paragraphs: [
          "Everything you saved is safe, and a design that was open is kept as a draft. Choose **Keep going**, then **Restore**, to pick it up again. If the message comes back, choose **Restart the app**.",
        ],
      },
    ],
  },
  {
    id: "feedback",
    title: "Sending feedback",
    summary: "Tell us about a problem, an idea or a hat that is missing.",
    keywords: "contact support bug report request suggestion queued message email reply",
    passages: [
      {
        steps: [
          "In **Settings**, choose **Send feedback**.",
          "Write your message. Add your email if you would like a reply.",
          "Choose **Send**.",
        ],
        paragraphs: [
          "Only the message and that email are sent. Nothing from your designs, customers or orders goes with them, so if something went wrong, tell us what you were doing.",
        ],
      },
      {
        heading: "If it says “queued”",
        paragraphs: [
          "The message is saved on this device, because you are offline or we could not be reached. You don't need to write it again. The app tries again when you reconnect and each time you open it, and the message reaches us only once.",
        ],
      },
    ],
  },
  {
    id: "installing",
    title: "Installing and working offline",
    summary: "Put the app on your home screen, and use it with no signal.",
    keywords:
      "home screen browser web safari chrome airplane wifi internet signal market update computer desktop",
    passages: [
      {
        paragraphs: [
          "Everything but sending feedback and crash reports works with no connection. If the app came from an app store, there is nothing to set up. The rest of this article is for the app in a browser.",
        ],
      },
      {
        heading: "Add it to your home screen",
        paragraphs: [
          "On an iPhone or iPad, open the app in Safari, tap Share, then Add to Home Screen. On Android or a computer, open Chrome's or Edge's menu and choose to install it.",
          "On an iPhone or iPad, do this before you start work. The home screen app starts with a shop of its own, and Safari can clear the data of a site that you have not opened for a week. To move your work across, export a backup in Safari and import it in the installed app.",
        ],
      },
      {
        heading: "Before you go where there is no signal",
        paragraphs: [
          "The first time it opens, the app downloads every hat and font in the background, which is best done on Wi-Fi. In **Settings**, **Offline use** says **Ready** once it has them all.",
          "Clearing the browser's site data erases your shop, and a private window forgets it when it closes. Keep a backup.",
        ],
      },
      {
        heading: "New versions",
        paragraphs: [
          "A new version downloads by itself, and a bar above the tabs says when it is ready. Choose **Update** when it suits you. Your mockups and orders stay as they are.",
        ],
      },
    ],
  },
] as const satisfies Article[];
