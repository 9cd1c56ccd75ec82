import type { Tabs } from "@/components/routes";
import type { TourTarget } from "@/components/tourTargets";

export interface Step {
  title: string;
  message: string;
  /** The tab on show behind the step. */
  tab: keyof Tabs;
  /** The step points at the first of these that is in view. */
  targets: TourTarget[];
}

export const STEPS: [Step, ...Step[]] = [
  {
    title: "Welcome to Hat Mockup",
    message:
      "Put a patch on a real hat while your customer watches, send the picture and take the order. Every job starts in Design.",
    tab: "Design",
    targets: ["tab-design"],
  },
  {
    title: "Find the blank",
    message:
      "Search by number, brand or color, like “112” or “richardson heather gray”, or narrow it down with the filters.",
    tab: "Design",
    targets: ["hat-search"],
  },
  {
    title: "Tap a hat to design",
    message:
      "Pick a shape and a material, then add wording or a logo. Drag the patch to move it, pinch to size it and twist to turn it.",
    tab: "Design",
    targets: ["hat-card"],
  },
  {
    title: "Or use your own hat",
    message: "If a hat isn't in the catalog, take a photo of it and place the patch on that.",
    tab: "Design",
    targets: ["hat-photo"],
  },
  {
    title: "Come back to any design",
    message: "Your mockups and reusable patches are in Saved, ready for when a customer wants a change.",
    tab: "Saved",
    targets: ["tab-saved"],
  },
  {
    title: "Orders stay private",
    message:
      "Customers, prices and deposits are behind a PIN, so you can hand someone the phone to look at their hat.",
    // Opening Orders would ask for a PIN in the middle of the tour.
    tab: "Saved",
    targets: ["tab-orders"],
  },
  {
    title: "Back up your shop",
    message:
      "Everything stays on this device, and none of it goes to a cloud. If the device is lost, so is your shop, unless you keep a backup file somewhere else.",
    tab: "Settings",
    targets: ["settings-backup", "tab-settings"],
  },
  {
    title: "Help is built in",
    message:
      "Watch a whole job in the Quick Start video, search the articles, or tap the question mark on a screen.",
    tab: "Settings",
    targets: ["settings-help", "tab-settings"],
  },
  {
    title: "Send crash reports?",
    message:
      "If the app fails, a report tells us where in its code. It never holds designs, customers or orders. You can change this in Settings.",
    tab: "Settings",
    targets: [],
  },
];
