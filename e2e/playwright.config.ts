import { defineConfig } from "@playwright/test";
import { THEME_NAMES } from "@twotide/domain";

import { findChromium } from "./support/findChromium";
import type { VariantOptions } from "./support/fixtures";

const PREVIEW_PORT = 8091;

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

/** These variants capture every screen and state. */
const FULL_VARIANTS = {
  default: {},
  dark: { colorScheme: "dark" },
  "large-text": { ...SMALL_PHONE, language: "es", locale: "es-ES", textScale: 2 },
};

/** These variants capture the tests tagged `@main`. */
const MAIN_VARIANTS = {
  ko: { language: "ko", locale: "ko-KR" },
  ja: { language: "ja", locale: "ja-JP" },
  zh: { language: "zh", locale: "zh-CN" },
  es: { language: "es", locale: "es-ES" },
  320: SMALL_PHONE,
  430: { viewport: { width: 430, height: 932 } },
  ...Object.fromEntries(THEME_NAMES.slice(1).map((theme) => [theme, { theme }])),
};

function createScreenshotProjects(variants, grep) {
  return Object.entries(variants).map(([name, use]) => ({
    name: `screens-${name}`,
    testDir: "screens",
    use,
    grep,
  }));
}

export default defineConfig<VariantOptions>({
  outputDir: "../test-results",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: "en-US",
    timezoneId: "UTC",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "flows", testDir: "flows" },
    ...createScreenshotProjects(FULL_VARIANTS, /./),
    ...createScreenshotProjects(MAIN_VARIANTS, /@main/),
  ],
  webServer: {
    command: `npx expo start --localhost --port ${PREVIEW_PORT}`,
    cwd: "../dev/mobile",
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
    url: `http://localhost:${PREVIEW_PORT}`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
