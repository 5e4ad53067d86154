import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "apps/mobile/dist";
const MAX_BUNDLE_BYTES = 6_200_000;

/** NativeWind compiles this text into a bundle only together with the styles. */
const STYLE_MARKER = "class dark";

/** Text from the dev client, the test logins, the seeds, the fakes and the browser preview. */
const DEV_MARKERS = [
  "/dev/sign-in",
  "Test logins",
  "mina@example.com",
  "dev-push-",
  "createFake",
  "preview/token",
];

const { fileMetadata } = JSON.parse(
  readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json"), "utf8"),
);

for (const platform of ["ios", "android"]) {
  const bundle = readFileSync(path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));

  assert(bundle.includes(STYLE_MARKER), `The ${platform} bundle has no compiled styles`);
  for (const marker of DEV_MARKERS) {
    assert(!bundle.includes(marker), `The ${platform} bundle contains "${marker}" from dev/`);
  }
  assert(
    bundle.length <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${bundle.length} bytes, expected at most ${MAX_BUNDLE_BYTES}`,
  );
  console.log(`${platform}: ${bundle.length} bytes, with styles and nothing from dev/`);
}
