import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

import { getRequestListener } from "@hono/node-server";

import { feedbackApp } from "./app";
import { readMessages, type ReceivedFeedback } from "./inbox";
import { readOptions } from "./options";

/** Faults on the way to the server. With "slow" it gets the message, and its answer never arrives. */
export type Line = "up" | "down" | "slow" | "bad gateway" | "proxy limit" | "sign-in page";

export interface LoopbackServer {
  url: string;
  folder: string;
  line: Line;
  messages(): Promise<ReceivedFeedback[]>;
  close(): void;
}

/** The real server on a free loopback port with a folder of its own, for the tests of both ends. */
export async function startOnLoopback(environment: Record<string, string> = {}): Promise<LoopbackServer> {
  const folder = mkdtempSync(path.join(tmpdir(), "feedback-"));
  const app = feedbackApp(readOptions({ FEEDBACK_DIR: folder, ...environment }));
  const listen = (fetch: Parameters<typeof getRequestListener>[0]): RequestListener => {
    const listener = getRequestListener(fetch, { overrideGlobalObjects: false });
    return (request, response) => void listener(request, response);
  };
  const lines: Record<Line, RequestListener> = {
    up: listen(app.fetch),
    down: (request) => request.socket.destroy(),
    slow: listen(async (request, bindings) => {
      const response = await app.fetch(request, bindings);
      return request.method === "POST" ? new Promise(() => {}) : response;
    }),
    "bad gateway": (_, response) => response.writeHead(502).end("<h1>Bad Gateway</h1>"),
    "proxy limit": (_, response) => response.writeHead(429).end("<h1>Too Many Requests</h1>"),
    "sign-in page": (_, response) => response.end("<h1>Sign in to use this Wi-Fi</h1>"),
  };
  const server = createServer((request, response) => lines[loopback.line](request, response));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const loopback: LoopbackServer = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/feedback`,
    folder,
    line: "up",
    messages: () => readMessages(folder),
    close() {
      server.close();
      server.closeAllConnections();
      rmSync(folder, { recursive: true, force: true });
    },
  };
  return loopback;
}
