import type { Article } from "./article";

export const SHOWING = [
  {
    id: "saved",
    title: "Saved mockups and patches",
    summary: "Find a job again, and put a patch on another hat.",
    keywords:
      "library reuse duplicate copy rename delete search draft restore crash lost unsaved storage full",
    passages: [
      {
        heading: "Mockups",
        paragraphs: [
          "**Save** in the Editor keeps the hat, the patch and its place on every angle. Tap the name at the top of the Editor to add a title and a customer, and you can search for either in **Saved**.",
          "Tap a row to open it. The three dots beside it have **Large preview**, **Create order**, **Duplicate**, **Rename** and **Delete**.",
        ],
      },
      {
        heading: "Using a patch again",
        steps: [
          "In the Editor, open **More** and choose **Save patch to library**.",
          "In **Saved**, choose **Patches** and tap the patch.",
          "Choose **Apply to a new mockup** and pick a hat, or **Apply to the current mockup**, which is the one that you had open last.",
        ],
        paragraphs: [
          "Inside the Editor, **Apply a saved patch** does the same. A mockup takes its own copy, so changing one never changes the other.",
        ],
      },
      {
        heading: "If the app closes",
        paragraphs: [
          "While you design, a draft is kept every few seconds and whenever you switch to another app. The next time the app opens it asks, and **Restore** brings the work back. A draft that you put off waits at the top of **Saved**.",
          "If storage is full, the app says so and your design stays on screen. Free some space and tap **Save** again.",
        ],
      },
    ],
  },
  {
    id: "showing",
    title: "Showing and sending a mockup",
    summary: "The large preview for the counter, and pictures to send.",
    keywords:
      "export share download image picture png jpeg transparent background zoom full screen customer text",
    passages: [
      {
        heading: "At the counter",
        steps: [
          "Tap **Large preview**, the arrows at the top right of the hat.",
          "Pinch or double tap to zoom in, and drag to look around. With the whole hat in view, swipe sideways to turn it.",
          "Tap **Hide controls**, or tap the picture once, before you hand the phone over. Another tap brings them back.",
        ],
        paragraphs: ["Nothing can be changed in the preview, so a customer is free to touch it."],
      },
      {
        heading: "Sending a picture",
        steps: [
          "Tap **Export**.",
          "Choose **This view**, **All angles** or **Patch alone**, and a background.",
          "Share the picture. On a computer it downloads.",
        ],
        paragraphs: [
          "**JPEG for texting** makes a much smaller file. **Transparent** is for placing the hat or the patch on your own flyer or web page, and is always a PNG.",
        ],
      },
    ],
  },
  {
    id: "photo",
    title: "Using a photo of a hat",
    summary: "Put the patch on a hat that is not in the catalog.",
    keywords: "camera gallery picture own customer's hat curve turn permission heic location",
    passages: [
      {
        steps: [
          "Tap **Take a hat photo** or **Choose a hat photo**. Both are at the top of the catalog, and under **More** in the Editor, where they keep your current patch.",
          "Drag the patch onto the hat. Pinch to size it and twist to level it.",
          "In the **Hat** panel, under **Crown**, set **Curve** to match the hat, **Turn** if it faces to one side, and **Tilt** if the photo looks down on it.",
          "Under **Match**, **Light** corrects a patch that looks too bright or too dim. If it looks too large or small at its real size, move **Photo spans**: the real length that the photo's longer side covers.",
        ],
        paragraphs: [
          "Even light and a plain hat that fills the frame work best. The patch takes its shading from the cloth under it.",
          "The app keeps its own copy of the photo, without the location or any other camera data.",
        ],
      },
      {
        heading: "If the camera does not open",
        paragraphs: [
          "The app needs your permission. If it was refused, tap **Open settings** in the message, allow the camera, and come back.",
        ],
      },
    ],
  },
  {
    id: "handoff",
    title: "AI handoff",
    summary: "Get a photo-style picture from an AI app of your choice.",
    keywords: "artificial intelligence realistic prompt reference image generator lifestyle",
    passages: [
      {
        steps: [
          "In the Editor, choose the angle that you want, open **More** and choose **AI handoff**.",
          "Read the prompt and change what you like. You might ask for the hat on a workbench, or on a person.",
          "Tap **Share** and pick your AI app. On a computer, **Download images** saves them for you to attach.",
          "Some apps take the images and drop the words. Sharing also copies the prompt, so paste it if it is missing.",
        ],
        paragraphs: [
          "The images and the prompt describe the hat and the patch, with its lettering and logo. The title and the customer's name are left out, and nothing is sent until you pick an app.",
          "AI apps can misspell lettering or redraw a logo. Check the result, and use the app's own picture for approvals.",
        ],
      },
    ],
  },
] as const satisfies Article[];
