import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from "react-native-keychain";

import type { Secrets } from "./secrets.types";

const service = "hat-mockup.pin";

export const secrets: Secrets = {
  async read() {
    const item = await getGenericPassword({ service });
    return item ? item.password : null;
  },
  async write(secret) {
    const accessible = ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY;
    const stored = await setGenericPassword("pin", secret, { service, accessible });
    if (!stored) throw new Error("The device's keystore did not take the PIN.");
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
