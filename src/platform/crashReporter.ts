import * as Sentry from "@sentry/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { crashOptions } from "./crashOptions";

const ERROR_CLASS = /^[A-Za-z]*(Error|Exception)$/;
const BUNDLE_FILE = /[\w.-]+\.(js|bundle|jsbundle)$/;

let running = false;

/** A stack begins with the message, whose lines can pass for frames, so it is read again without it. */
function codeLocations(error: Error): Sentry.StackFrame[] {
  const stack = error.stack?.replace(error.message, "") ?? "";
  const frames = Sentry.getClient()?.getOptions().stackParser(stack) ?? [];
  return frames.flatMap(({ filename, function: name, lineno, colno }) => {
    const file = BUNDLE_FILE.exec(filename ?? "")?.[0];
    return file ? { filename: `app:///${file}`, function: name, lineno, colno, in_app: true } : [];
  });
}

/**
 * Builds the report from what is known to be safe. An error's message can quote anything that was typed, and no
 * pattern tells a customer's name from a word, so the message never goes: the class and the place in the code do.
 */
function withoutText(event: Sentry.ErrorEvent, thrown: unknown): Sentry.ErrorEvent {
  const { type = "", mechanism } = event.exception?.values?.[0] ?? {};
  const frames = thrown instanceof Error ? codeLocations(thrown) : [];
  const exception: Sentry.Exception = {
    type: ERROR_CLASS.test(type) ? type : "Error",
    value: "(message withheld)",
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames.length > 0 ? { frames } : undefined,
  };
  const { event_id, timestamp, level, release, environment } = event;
  return {
    type: undefined,
    platform: "javascript",
    event_id,
    timestamp,
    level,
    release,
    environment,
    tags: { os: Platform.OS, osVersion: String(Platform.Version) },
    exception: { values: [exception] },
  };
}

export function start(dsn: string): void {
  if (running) return;
  running = true;
  Sentry.init({
    dsn,
    release: `hat-mockup@${Constants.expoConfig?.version}`,
    sendDefaultPii: false,
    // A native crash passes through no hook of ours, so no trail is kept at all.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    defaultIntegrations: false,
    beforeSend: (event, hint) => (running ? withoutText(event, hint.originalException) : null),
    ...crashOptions(() => running),
  });
}

export async function stop(): Promise<void> {
  if (!running) return;
  running = false;
  await Sentry.close();
}

export function capture(error: unknown): void {
  if (running) Sentry.captureException(error);
}
