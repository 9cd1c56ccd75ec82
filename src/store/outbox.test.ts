import { request } from "node:http";
import { text } from "node:stream/consumers";

import { httpSink, localSink } from "@/platform/feedback";

import { freshPhone } from "../../jest/shop";
import { type LoopbackServer, startOnLoopback } from "../../server/loopback";
import { openStore } from "./open";
import { flushOutbox, queueFeedback } from "./outbox";
import { readRows } from "./records";

// A phone's fetch is native, so Node's sockets take its place.
globalThis.fetch = (url, { body, ...options }) =>
  new Promise((resolve, reject) => {
    request(url, options, (reply) =>
      resolve({ status: reply.statusCode, json: async () => JSON.parse(await text(reply)) }),
    )
      .on("error", reject)
      .end(body);
  });

let server: LoopbackServer;
beforeEach(freshPhone);
afterEach(() => server?.close());

const flush = async (timeoutMs = 60_000) => [
  ...(await flushOutbox(httpSink(server.url, timeoutMs))).values(),
];
const received = async () => (await server.messages()).map(({ message }) => message);
const queued = async () => (await readRows("outbox")).length;

test.each(["down", "bad gateway", "sign-in page"] as const)(
  "messages outlive a restart while the line is %s, and go out when it is back",
  async (line) => {
    server = await startOnLoopback();
    server.line = line;
    await queueFeedback({ message: "One" });
    await queueFeedback({ message: "Two" });
    expect(await flush()).toEqual(["queued"]);
    await openStore();
    expect(await queued()).toBe(2);

    server.line = "up";
    expect(await Promise.all([flush(), flush()])).toEqual([["sent", "sent"], []]);
    expect(await received()).toHaveLength(2);
    expect(await queued()).toBe(0);
  },
);

test("a message whose answer is too slow stays queued, and its retries make no duplicate", async () => {
  server = await startOnLoopback();
  server.line = "slow";
  await queueFeedback({ message: "Once" });
  while ((await received()).length === 0) expect(await flush(200)).toEqual(["queued"]);
  expect(await queued()).toBe(1);

  server.line = "up";
  expect(await flush()).toEqual(["sent"]);
  expect(await received()).toEqual(["Once"]);
});

test("a message over the rate limit is dropped, and is not called sent", async () => {
  server = await startOnLoopback({ FEEDBACK_PER_HOUR: "1" });
  await queueFeedback({ message: "One" });
  await queueFeedback({ message: "Two" });
  expect(await flush()).toEqual(["sent", "refused"]);
  expect(await received()).toHaveLength(1);
  expect(await queued()).toBe(0);
});

test("a refusal in a proxy's own words does not hold up the outbox", async () => {
  server = await startOnLoopback();
  server.line = "proxy limit";
  await queueFeedback({ message: "One" });
  expect(await flush()).toEqual(["refused"]);
  expect(await queued()).toBe(0);
});

test("a build with no endpoint records the call and keeps the message", async () => {
  const sink = localSink();
  await queueFeedback({ message: "One", email: "pat@example.com" });
  await flushOutbox(sink);
  expect(sink.calls).toEqual([{ message: "One", email: "pat@example.com" }]);
  expect(await queued()).toBe(1);
});
