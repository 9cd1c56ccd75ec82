import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import type { Page } from "@playwright/test";

import { expect } from "./app";

const UNSET = "feedbackUrl:void 0,sentryDsn:void 0";

/** Serves the build as if it had been made with these settings, which spares a second build. */
export async function configure(page: Page, config: { feedbackUrl?: string; sentryDsn?: string }) {
  await page.route("**/index-*.js", async (route) => {
    const script = await (await route.fetch()).text();
    expect(script.includes(UNSET)).toBe(true);
    await route.fulfill({
      contentType: "text/javascript",
      body: script.replace(UNSET, JSON.stringify(config).slice(1, -1)),
    });
  });
}

/** Takes what a test caused on purpose out of the list that would fail it. */
export function excuse(strangers: string[], ...marks: string[]) {
  const others = strangers.filter((stranger) => !marks.some((mark) => stranger.includes(mark)));
  strangers.splice(0, Infinity, ...others);
}

/** Stands where Sentry would, on loopback, and keeps each request whole: its address, headers and body. */
export async function startSentryReceiver() {
  const requests: { whole: string; event }[] = [];
  const server = createServer((request, response) => {
    if (receiver.down) return void request.socket.destroy();
    void text(request).then((body) => {
      const whole = JSON.stringify([request.url, request.headers, body]);
      requests.push({ whole, event: JSON.parse(body.split("\n")[2]) });
      response.writeHead(200, { "Access-Control-Allow-Origin": "*" }).end("{}");
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const receiver = {
    host,
    dsn: `http://public@${host}/1`,
    down: false,
    requests,
    close: () => server.close().closeAllConnections(),
  };
  return receiver;
}
