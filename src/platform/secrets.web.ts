import type { Secrets } from "./secrets.types";

const KEY = "hat-mockup.pin";

export const secrets: Secrets = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
