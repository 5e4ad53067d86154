import { DEFAULT_THEME_NAME, LANGUAGES, THEME_NAMES } from "@twotide/domain";
import type { KeyValueStorage } from "@twotide/sync";
import * as z from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

export const DEVICE_STORAGE_KEY = "twotide/device";

export const COLOR_MODES = ["system", "light", "dark"] as const;

const deviceSettingsSchema = z.object({
  formatVersion: z.literal(1),
  /** `null` follows the phone. While signed in, this and `theme` mirror the account. */
  language: z.enum(LANGUAGES).nullable(),
  theme: z.enum(THEME_NAMES),
  colorMode: z.enum(COLOR_MODES),
  /** The user that the settings below belong to. It outlives an ended session. */
  userId: z.uuid().nullable(),
  isOnboarding: z.boolean(),
  areRemindersEnabled: z.boolean(),
  isLockScreenDetailShown: z.boolean(),
  areHeartsShown: z.boolean(),
  isAppLockEnabled: z.boolean(),
  hasSeenHideNotice: z.boolean(),
  /** Lets the partner's link screen tell an ended link from a first use. */
  hasBeenLinked: z.boolean(),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

/** The settings that are reset on sign-out and when another user signs in. */
export const DEFAULT_USER_SETTINGS = {
  userId: null,
  isOnboarding: false,
  areRemindersEnabled: true,
  isLockScreenDetailShown: false,
  areHeartsShown: false,
  isAppLockEnabled: false,
  hasSeenHideNotice: false,
  hasBeenLinked: false,
} satisfies Partial<DeviceSettings>;

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  formatVersion: 1,
  language: null,
  theme: DEFAULT_THEME_NAME,
  colorMode: "system",
  ...DEFAULT_USER_SETTINGS,
};

export type DeviceStore = {
  state: StoreApi<DeviceSettings>;
  /** Resolves to false, and changes nothing, when the stored value is unreadable. */
  loadSettings: () => Promise<boolean>;
  /** Updates the state at once. Rejects when the storage write fails. */
  updateSettings: (changes: Partial<DeviceSettings>) => Promise<void>;
};

export function createDeviceStore(storage: KeyValueStorage): DeviceStore {
  const state = createStore(() => DEFAULT_DEVICE_SETTINGS);

  return {
    state,
    async loadSettings() {
      const storedText = await storage.getItem(DEVICE_STORAGE_KEY);
      try {
        if (storedText !== null) state.setState(deviceSettingsSchema.parse(JSON.parse(storedText)));
        return true;
      } catch {
        return false;
      }
    },
    updateSettings(changes) {
      state.setState(changes);
      return storage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(state.getState()));
    },
  };
}
