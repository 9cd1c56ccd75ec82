import { dequal } from "dequal";

import { DEFAULT_SETTINGS, settingsSchema, shopSettingsSchema, type Settings } from "@/model/settings";

import { commit, put } from "./commit";
import { listedRow, listedRows } from "./lists";
import { useMemory } from "./memory";

const KEYS = settingsSchema.keyof().options;

const tableOf = (key: string): "settings" | "deviceSettings" =>
  key in shopSettingsSchema.shape ? "settings" : "deviceSettings";

let current = { settings: DEFAULT_SETTINGS, shopRows: {}, deviceRows: {} };

function storedValue(key: keyof Settings): unknown {
  const stored = settingsSchema.shape[key].safeParse(listedRow(tableOf(key), key)?.value);
  const value = stored.success ? stored.data : DEFAULT_SETTINGS[key];
  return dequal(value, current.settings[key]) ? current.settings[key] : value;
}

/** While settings load again, as after an import, the last ones stand, so no screen sees the defaults flash by. */
export function getSettings(): Settings {
  const [shopRows, deviceRows] = [listedRows("settings"), listedRows("deviceSettings")];
  if (shopRows && deviceRows && (shopRows !== current.shopRows || deviceRows !== current.deviceRows)) {
    const settings = Object.fromEntries(KEYS.map((key) => [key, storedValue(key)])) as Settings;
    current = { settings, shopRows, deviceRows };
  }
  return current.settings;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useMemory(() => getSettings()[key]);
}

/** A change that builds on a stored value, such as adding a favorite, is given as a function. */
export function updateSettings(
  change: Partial<Settings> | ((settings: Settings) => Partial<Settings>),
): Promise<void> {
  return commit(async () => {
    const settings = getSettings();
    const values = typeof change === "function" ? change(settings) : change;
    return KEYS.filter((key) => values[key] !== undefined && !dequal(values[key], settings[key])).map((key) =>
      put(tableOf(key), { id: key, value: values[key] }),
    );
  });
}
