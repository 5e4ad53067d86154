import {
  formatPreviewOptions,
  PREVIEW_TOKEN_KEY,
} from "@twotide/dev-mobile/preview/previewOptions";
import {
  DEFAULT_DEVICE_SETTINGS,
  DEVICE_STORAGE_KEY,
} from "@twotide/mobile/src/session/deviceStore";

import { captureScreen } from "./captureScreen";
import { emulateSafeArea, emulateTextScale } from "./phoneEmulation";

export const TODAY = "2027-03-24";
export const NOW = `${TODAY}T19:00:00.000Z`;

const BUNDLE_TIMEOUT_MS = 150_000;

function writeMissingEntries(entries) {
  if (localStorage.length > 0) return;
  for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
}

/** Drives the dev entry's browser preview as one phone. */
export async function createAppDriver({ page, apiUrl, theme, textScale }) {
  let networkStatus = "online";
  await page.route(`${apiUrl}/**`, async (route) => {
    if (networkStatus === "online") await route.fallback();
    if (networkStatus === "offline") await route.abort();
  });
  // Without its sockets, the bundler cannot reload the page in the middle of a test.
  await page.routeWebSocket(/./, () => undefined);
  await page.clock.setSystemTime(NOW);
  await emulateSafeArea(page);

  function getControl(role, name) {
    return page.getByRole(role, { name, exact: true });
  }

  return {
    page,
    getControl,
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    pressControl: (role, name) => getControl(role, name).click(),
    pressButton: (name) => getControl("button", name).last().click(),
    openTab: (name) => page.getByRole("tab", { name }).click(),
    typeText: (label, text) => getControl("textbox", label).fill(text),
    captureScreen: (name, options) => captureScreen(page, name, options),

    /** The first launch signs in as `account`, if given. A later one keeps the phone's storage. */
    async launchApp(account, { deviceSettings, fakeStates, hasTestLogins = false } = {}) {
      const settings = {
        ...DEFAULT_DEVICE_SETTINGS,
        theme,
        userId: account?.user.id ?? null,
        ...deviceSettings,
      };
      await page.addInitScript(writeMissingEntries, {
        [DEVICE_STORAGE_KEY]: JSON.stringify(settings),
        ...(account && { [PREVIEW_TOKEN_KEY]: account.token }),
      });
      const [bundleResponse] = await Promise.all([
        page.waitForResponse(/\.bundle\?/, { timeout: BUNDLE_TIMEOUT_MS }),
        page.goto(`/${formatPreviewOptions({ apiUrl, fakeStates, hasTestLogins })}`),
      ]);
      if (bundleResponse.status() >= 400) {
        const { message } = await (await page.request.get(bundleResponse.url())).json();
        throw new Error(`Bundling failed: ${message}`);
      }
      await emulateTextScale(page, textScale);
      await page.locator("#root [dir]").first().waitFor({ state: "attached" });
    },

    /** `status` is "online", "offline", or "stalled" for requests that get no response. */
    async setNetworkStatus(status) {
      networkStatus = status;
      if (status === "online") await page.evaluate(() => dispatchEvent(new Event("online")));
    },
  };
}
