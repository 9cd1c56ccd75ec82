import type { Locator, Page } from "@playwright/test";

import { type Caption, type Finger, FPS, secondsOf, type Shot } from "./film";

export type Point = [x: number, y: number];

/** Longer than the app waits before it redraws its tiles. */
const QUIET_MS = 700;
const FADE_FRAMES = 4;
const LETTERS_READ_PER_SECOND = 17;

const eased = (part: number): number => (1 - Math.cos(Math.PI * part)) / 2;
const parts = (steps: number): number[] => Array.from({ length: steps }, (_, step) => (step + 1) / steps);

/**
 * Uses the app with real touches, and takes a screenshot once each has had its effect. The film's time is counted
 * in frames and not by the clock, so it is as smooth on a slow machine as on a fast one.
 */
export class Recorder {
  readonly shots: Shot[] = [];
  private caption: Caption = { heading: "", words: "" };
  private screenshot: Buffer = Buffer.alloc(0);

  constructor(readonly page: Page) {}

  /** The control with this test id on the screen that is on show. */
  control(testId: string | RegExp, index = 0): Locator {
    return this.page.getByTestId(testId).filter({ visible: true }).nth(index);
  }

  /** Changes the caption, once there has been time to read the one before. */
  say(heading: string, words: string): void {
    const shown = this.shots.filter(({ caption }) => caption === this.caption);
    if (shown.length > 0)
      this.hold(1 + this.caption.words.length / LETTERS_READ_PER_SECOND - secondsOf(shown));
    this.caption = { heading, words };
  }

  hold(seconds: number): void {
    this.add([], Math.round(seconds * FPS));
  }

  /** Waits until nothing is being drawn or loaded, and shows the result. */
  async settle(fingers: Finger[] = []): Promise<void> {
    await this.page.evaluate(untilQuiet, QUIET_MS);
    const before = this.screenshot;
    await this.capture();
    if (before.length === 0) return;
    for (const part of parts(FADE_FRAMES)) {
      const lifting = fingers.map((finger) => ({ ...finger, down: 1 - part }));
      this.add(lifting, 1, { screenshot: before, opacity: 1 - part });
    }
  }

  async tap(control: Locator, holdSeconds = 0.7, meanwhile?: () => Promise<unknown>): Promise<void> {
    await this.reveal(control);
    const fingers = this.press([await centerOf(control)]);
    await Promise.all([meanwhile?.(), control.tap()]);
    await this.settle(fingers);
    this.hold(holdSeconds);
  }

  /** A toast goes by the clock, and would otherwise stay over the next steps. */
  async outwaitToast(): Promise<void> {
    await this.control("toast").waitFor({ state: "hidden" });
    await this.settle();
  }

  /** Replaces what a field holds, a letter at a time. */
  async type(field: Locator, text: string, holdSeconds = 0.6): Promise<void> {
    await this.reveal(field);
    this.press([await centerOf(field)]);
    await field.tap();
    await field.selectText();
    for (const letter of text) {
      await this.page.keyboard.type(letter);
      await this.page.evaluate(untilQuiet, 0);
      await this.capture();
      this.add([], 3);
    }
    await field.blur();
    await this.settle();
    this.hold(holdSeconds);
  }

  /** Puts fingers down at the first stop, and moves them through the others. */
  async slide(stops: Point[][], secondsPerStop: number): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    const send = (type: "touchStart" | "touchMove" | "touchEnd", points: Point[]): Promise<unknown> =>
      session.send("Input.dispatchTouchEvent", {
        type,
        touchPoints: points.map(([x, y], id) => ({ id, x, y })),
      });
    let [at = []] = stops;
    this.press(at);
    await send("touchStart", at);
    for (const stop of stops.slice(1)) {
      const from = at;
      for (const part of parts(Math.round(secondsPerStop * FPS))) {
        at = from.map((point, finger) => between(point, stop[finger] ?? point, eased(part)));
        await send("touchMove", at);
        await this.capture();
        this.add(onGlass(at), 1);
      }
    }
    await send("touchEnd", []);
    await session.detach();
    await this.settle(onGlass(at));
  }

  /** Scrolls a control into view. The scroller is moved directly, since a fling goes by the clock. */
  async reveal(control: Locator): Promise<void> {
    await control.waitFor();
    const scroll = await control.evaluateHandle(scrollToReach);
    const swipe = await scroll.evaluate((found) => found && { from: found.grip, by: found.by });
    if (!swipe) return;
    const { from, by } = swipe;
    const to: Point = [from[0] - by[0], from[1] - by[1]];
    for (const part of parts(12).map(eased)) {
      await scroll.evaluate((found, done) => found?.goTo(done), part);
      await this.capture();
      this.add(onGlass([between(from, to, part)]), 1);
    }
    await this.settle(onGlass([to]));
  }

  private press(points: Point[]): Finger[] {
    for (const down of parts(4))
      this.add(
        points.map(([x, y]) => ({ x, y, down })),
        down < 1 ? 1 : 5,
      );
    return onGlass(points);
  }

  private async capture(): Promise<void> {
    await this.page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
    this.screenshot = await this.page.screenshot({ type: "jpeg", quality: 97 });
  }

  private add(fingers: Finger[], frames: number, fading?: Shot["fading"]): void {
    if (frames > 0)
      this.shots.push({ screenshot: this.screenshot, caption: this.caption, fingers, frames, fading });
  }
}

const onGlass = (points: Point[]): Finger[] => points.map(([x, y]) => ({ x, y, down: 1 }));

const between = (from: Point, to: Point, part: number): Point => [
  from[0] + (to[0] - from[0]) * part,
  from[1] + (to[1] - from[1]) * part,
];

export async function centerOf(control: Locator): Promise<Point> {
  const box = await control.boundingBox();
  if (!box) throw new Error(`${control.toString()} is not on the screen.`);
  return [box.x + box.width / 2, box.y + box.height / 2];
}

// The two functions below run in the page, so they use nothing from outside themselves.

async function untilQuiet(quietMs: number): Promise<void> {
  const started = performance.now();
  let changedAt = started;
  const observer = new MutationObserver(() => (changedAt = performance.now()));
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ["src", "aria-busy"] });
  for (;;) {
    await new Promise((idle) => requestIdleCallback(idle, { timeout: 1000 }));
    const busy = [...document.querySelectorAll('[aria-busy="true"], [role="progressbar"]')].find(
      (element) => {
        // A tab that is behind another draws nothing, and so stays busy.
        if (element.closest("[inert]")) return false;
        const { width, left, right, top, bottom } = element.getBoundingClientRect();
        return width > 0 && right > 0 && left < innerWidth && bottom > 0 && top < innerHeight;
      },
    );
    if (busy) changedAt = performance.now();
    else if (performance.now() - changedAt >= quietMs) return observer.disconnect();
    if (performance.now() - started > 180_000)
      throw new Error(`The screen never settled: ${busy?.outerHTML}`);
  }
}

function scrollToReach(element: Element): { by: Point; grip: Point; goTo(part: number): void } | null {
  for (let scroller = element.parentElement; scroller; scroller = scroller.parentElement) {
    const { overflowX, overflowY } = getComputedStyle(scroller);
    const [box, view] = [element.getBoundingClientRect(), scroller.getBoundingClientRect()];
    const across = /auto|scroll/.test(overflowX) && (box.left < view.left || box.right > view.right);
    const along = /auto|scroll/.test(overflowY) && (box.top < view.top || box.bottom > view.bottom + 1);
    if (!across && !along) continue;
    const middle: Point = [view.x + view.width / 2, view.y + view.height / 2];
    const [left, top] = [scroller.scrollLeft, scroller.scrollTop];
    const by: Point = [
      across ? box.x + box.width / 2 - middle[0] : 0,
      along ? box.y + box.height / 2 - middle[1] : 0,
    ];
    return {
      // React Native for Web puts its own `scrollTo` on the element, with y first.
      goTo(part) {
        Object.assign(scroller, { scrollLeft: left + by[0] * part, scrollTop: top + by[1] * part });
      },
      by,
      grip: [middle[0] + by[0] / 2, middle[1] + by[1] / 2],
    };
  }
  return null;
}
