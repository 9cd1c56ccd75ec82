import { copyFile, mkdtemp, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { chromium } from "@playwright/test";

import { findBrowser } from "../harness/browser";
import { serveFolder } from "../harness/serve";
import { PIXELS_PER_POINT, SCREEN, secondsOf, type Shot, writeFilm } from "./film";
import { Recorder } from "./recorder";
import { doTheJob, prepare } from "./story";

const VIDEO = process.argv[2] ?? "assets/help/quick-start.mp4";
const LIMITS = { leastSeconds: 45, mostSeconds: 90, megabytes: 6 };

async function record(folder: string): Promise<Shot[]> {
  const site = await serveFolder("dist/web");
  const browser = await chromium.launch({ executablePath: findBrowser() });
  const page = await browser.newPage({
    viewport: SCREEN,
    deviceScaleFactor: PIXELS_PER_POINT,
    hasTouch: true,
    locale: "en-US",
    serviceWorkers: "block",
  });
  page.setDefaultTimeout(90_000);
  try {
    await page.goto(site.url);
    const app = new Recorder(page);
    await prepare(app);
    await doTheJob(app);
    return app.shots;
  } catch (error) {
    const picture = path.join(folder, "stopped.png");
    await page.screenshot({ path: picture });
    throw new Error(`tools/video/story.ts no longer fits the app. It stopped at ${picture}.`, {
      cause: error,
    });
  } finally {
    await browser.close();
    site.close();
  }
}

async function main(): Promise<void> {
  const folder = await mkdtemp(path.join(tmpdir(), "hat-video-"));
  const shots = await record(folder);
  console.log(`Joining ${shots.length} pictures`);
  const film = path.join(folder, "film.mp4");
  await writeFilm(shots, folder, film);

  const seconds = secondsOf(shots);
  const megabytes = (await stat(film)).size / 1e6;
  const facts = `${seconds.toFixed(0)} s and ${megabytes.toFixed(1)} MB`;
  if (seconds < LIMITS.leastSeconds || seconds > LIMITS.mostSeconds || megabytes >= LIMITS.megabytes) {
    throw new Error(`${film} is ${facts}, outside its limits: ${JSON.stringify(LIMITS)}`);
  }
  await copyFile(film, VIDEO);
  await rm(folder, { recursive: true });
  console.log(`Wrote ${VIDEO}: ${facts}.`);
}

void main();
