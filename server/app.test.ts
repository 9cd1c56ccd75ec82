import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { rmSync, writeFileSync } from "node:fs";

import { MAX_FEEDBACK_LENGTH } from "@/model/feedback";
import { httpSink } from "@/platform/feedback";

import { type LoopbackServer, startOnLoopback } from "./loopback";
import { readOptions } from "./options";

let server: LoopbackServer;
afterEach(() => server.close());

const post = (body: string, headers: Record<string, string> = {}) =>
  fetch(server.url, { method: "POST", body, headers: { "Idempotency-Key": randomUUID(), ...headers } });

test("stores a message once, however often it is retried and by whichever run of the server", async () => {
  server = await startOnLoopback();
  const restarted = await startOnLoopback({ FEEDBACK_DIR: server.folder });
  const key = randomUUID();
  const feedback = { message: "Peña wants a rope cap 🧢", email: "pat@example.com" };
  const send = (url: string) => httpSink(url).send(feedback, key);

  expect(await Promise.all([send(server.url), send(server.url)])).toEqual(["sent", "sent"]);
  expect(await send(restarted.url)).toBe("sent");
  restarted.close();
  expect(await server.messages()).toEqual([{ ...feedback, receivedAt: expect.any(String) }]);
});

test("takes the longest message that the form allows", async () => {
  server = await startOnLoopback();
  const response = await post(JSON.stringify({ message: "\u0001".repeat(MAX_FEEDBACK_LENGTH) }));
  expect(response.status).toBe(201);
});

test.each([
  ["an empty message", { message: "  " }, 400, "Write a message"],
  ["a bad email", { message: "Hi", email: "pat@" }, 400, "email"],
  ["anything attached", { message: "Hi", customerName: "Pat" }, 400, "customerName"],
  ["a long message", { message: "a".repeat(MAX_FEEDBACK_LENGTH + 1) }, 400, "4000 characters"],
  ["a large body", { message: "a".repeat(40_000) }, 413, "32768 bytes"],
  ["broken JSON", "{", 400, "expected object"],
])("refuses %s and names the cause", async (_, body, status, reason) => {
  server = await startOnLoopback();
  const response = await post(typeof body === "string" ? body : JSON.stringify(body));
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ result: "refused", reason: expect.stringContaining(reason) });
  expect(await server.messages()).toEqual([]);
});

test("refuses a key that is not a UUID, since it names the file", async () => {
  server = await startOnLoopback();
  expect((await post('{"message":"Hi"}', { "Idempotency-Key": "notes/1" })).status).toBe(400);
});

test.each([
  ["true", [201, 429, 201]],
  ["false", [201, 429, 429]],
])("limits each sender, believing X-Forwarded-For only behind a proxy (%s)", async (proxy, expected) => {
  server = await startOnLoopback({ FEEDBACK_PER_HOUR: "1", FEEDBACK_BEHIND_PROXY: proxy });
  const statuses = [];
  for (const forwarded of ["192.0.2.1", "192.0.2.9, 192.0.2.1", "192.0.2.2"]) {
    statuses.push((await post('{"message":"Hi"}', { "X-Forwarded-For": forwarded })).status);
  }
  expect(statuses).toEqual(expected);
});

test("a disk that cannot be written leaves the message queued", async () => {
  server = await startOnLoopback();
  rmSync(server.folder, { recursive: true });
  writeFileSync(server.folder, "");
  jest.spyOn(console, "error").mockImplementation(() => {});
  expect((await post('{"message":"Hi"}')).status).toBe(500);
  expect(await httpSink(server.url).send({ message: "Hi" }, randomUUID())).toBe("queued");
});

test("the read command prints messages without their control characters, and no other file", async () => {
  server = await startOnLoopback();
  writeFileSync(`${server.folder}/all.json`, "[]");
  await post(JSON.stringify({ message: "One\u001b[2J\nTwo", email: "pat@example.com" }));
  const printed = execFileSync(process.execPath, ["--import", "tsx", "server/read.ts"], {
    env: { ...process.env, FEEDBACK_DIR: server.folder },
    encoding: "utf8",
  });
  expect(printed).toMatch(/^\S+Z {2}pat@example.com\n {4}One \[2J\n {4}Two\n$/);
  expect(() => readOptions({ PORT: "eighty" })).toThrow("PORT");
});
