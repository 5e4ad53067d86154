import { test as base, expect } from "@playwright/test";
import { createApiClient } from "@twotide/contracts";
import { createDevClient } from "@twotide/dev-backend/devClient";
import { createHttpTransport } from "@twotide/dev-backend/fetchTransport";
import { startDevApiProcess } from "@twotide/dev-backend/testing/startDevApiProcess";
import { DEFAULT_THEME_NAME, type Language, type ThemeName } from "@twotide/domain";
import { createI18n } from "@twotide/i18n";

import { createAppDriver, NOW } from "./appDriver";

export type VariantOptions = { language: Language; theme: ThemeName; textScale: number };

export const test = base.extend({
  language: ["en", { option: true }],
  theme: [DEFAULT_THEME_NAME, { option: true }],
  textScale: [1, { option: true }],

  /** The dev API on a scratch PostgreSQL database. */
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const server = await startDevApiProcess();
      await use(server);
      await server.stopServer();
    },
    { scope: "worker" },
  ],

  devClient: [
    async ({ server }, use) => {
      const devClient = createDevClient(createHttpTransport(server.url));
      await devClient.setClock(NOW);
      await devClient.resetRateLimits();
      await use(devClient);
    },
    { auto: true },
  ],

  /** Translates a key such as `common:tabs.today` into the variant's language. */
  t: ({ language }, use) => use(createI18n(language).t),

  /** Creates the accounts of a dev scenario. Each is `{ token, user, api }`, or `null`. */
  createAccounts: async ({ server, devClient, language, theme }, use) => {
    const attachApi = (session) =>
      session && {
        ...session,
        api: createApiClient(createHttpTransport(server.url, session.token)),
      };
    await use(async (name) => {
      const { tracker, partner } = await devClient.createScenario({
        name,
        language,
        theme,
        timeZone: "UTC",
      });
      return { tracker: attachApi(tracker), partner: attachApi(partner) };
    });
  },

  /** Returns the app on another phone, with storage of its own. */
  createApp: async ({ browser, server, theme, textScale }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on("weberror", (webError) => pageErrors.push(webError.error().stack));
      return createAppDriver({
        page: await context.newPage(),
        apiUrl: server.url,
        theme,
        textScale,
      });
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  app: async ({ createApp }, use) => use(await createApp()),
});

/** Writes logs on the server, as another device would. */
export async function putDayLogs(tracker, changedFieldsByDate) {
  const edits = Object.entries(changedFieldsByDate).map(([date, changedFields]) => ({
    date,
    changedFields,
    editedAt: NOW,
  }));
  await tracker.api.putDayLogBatch({ edits, recordsEpoch: 0 });
}
