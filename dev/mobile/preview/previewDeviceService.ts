import type { DeviceService } from "@twotide/mobile/src/services/deviceService";

type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

function subscribeToEvent(target: EventTarget, type: string, listener: EventListener): () => void {
  target.addEventListener(type, listener);
  return () => target.removeEventListener(type, listener);
}

export const previewDeviceService: DeviceService = {
  createId: () => crypto.randomUUID(),
  getLanguageTags: () => [...navigator.languages],
  getFirstWeekday() {
    const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language);
    return (locale.getWeekInfo?.().firstDay ?? 0) % 7;
  },
  playHaptic: () => console.info("Haptic"),
  copyText: (text) => navigator.clipboard.writeText(text),
  shareText: async (text) => console.info("Share sheet:", text),
  openSystemSettings: async () => console.info("System settings"),
  subscribeToAppState: (listener) =>
    subscribeToEvent(document, "visibilitychange", () =>
      listener(document.hidden ? "background" : "active"),
    ),
  subscribeToReconnect: (listener) => subscribeToEvent(window, "online", listener),
  // The Escape key stands in for Android's back button.
  subscribeToBackButton: (listener) =>
    subscribeToEvent(window, "keyup", (event) => {
      if (event instanceof KeyboardEvent && event.key === "Escape") listener();
    }),
};
