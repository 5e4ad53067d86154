import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { OAUTH_APP_REDIRECT_URL } from "@twotide/contracts";
import { LANGUAGES } from "@twotide/domain";

const PROJECT_DIRECTORY = path.join(__dirname, "..");

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      encoding: "utf8",
    },
  ),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

function readProjectFile(filePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), "utf8");
}

function listPermissions({ isRemoved }) {
  return manifest["uses-permission"]
    .filter((element) => (element.$["tools:node"] === "remove") === isRemoved)
    .map((element) => element.$["android:name"].replace("android.permission.", ""))
    .sort();
}

it("uses one identifier on both platforms", () => {
  expect(config.ios.bundleIdentifier).toBe("app.twotide.mobile");
  expect(config.android.package).toBe("app.twotide.mobile");
});

it("refers only to images that exist", () => {
  const imagePaths = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g);

  expect(
    imagePaths.filter((imagePath) => !existsSync(path.join(PROJECT_DIRECTORY, imagePath))),
  ).toEqual([]);
});

it("declares only the network, biometric and vibration permissions in the app's manifest", () => {
  expect(listPermissions({ isRemoved: false })).toEqual([
    "INTERNET",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
  ]);
});

it.each([
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "READ_MEDIA_IMAGES",
  "SYSTEM_ALERT_WINDOW",
])("removes the unused permission %s from the libraries' manifests", (permission) => {
  expect(listPermissions({ isRemoved: true })).toContain(permission);
});

it.each(["POST_NOTIFICATIONS", "RECEIVE_BOOT_COMPLETED", "DETECT_SCREEN_CAPTURE"])(
  "keeps the required permission %s in the libraries' manifests",
  (permission) => {
    expect(listPermissions({ isRemoved: true })).not.toContain(permission);
  },
);

it("disables Android backup", () => {
  expect(application.$["android:allowBackup"]).toBe("false");
});

it.each(["cloud-backup", "device-transfer"])(
  "excludes all app data from Android's %s",
  (section) => {
    const resourceName = application.$["android:dataExtractionRules"].replace("@xml/", "");
    const [, rules] = readProjectFile(`plugins/${resourceName}.xml`).split(section);

    const excludedDomains = rules.match(/(?<=<exclude domain=")\w+/g);

    expect(excludedDomains).toEqual(["root", "file", "database", "sharedpref", "external"]);
  },
);

it("excludes AsyncStorage from iOS backups", () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

it("raises Android's AsyncStorage limit to 100 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "100",
  });
});

it("asks for no iOS permission with a usage text but Face ID", () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

  expect(usageKeys).toEqual(["NSFaceIDUsageDescription"]);
});

it("declares each of the app's languages", () => {
  const languages = ios.infoPlist.CFBundleLocalizations.map((locale) => locale.split("-")[0]);

  expect(new Set(languages)).toEqual(new Set(LANGUAGES));
});

it("has a different Face ID text for each language", () => {
  const texts = Object.values(config.locales).map(
    (filePath) => JSON.parse(readProjectFile(filePath)).ios.NSFaceIDUsageDescription,
  );

  expect(new Set(texts.filter(Boolean)).size).toBe(LANGUAGES.length);
});

it("has the entitlement for Sign in with Apple", () => {
  expect(ios.entitlements["com.apple.developer.applesignin"]).toEqual(["Default"]);
});

it("registers the scheme through which Android's browser sign-in returns", () => {
  const [expectedScheme] = OAUTH_APP_REDIRECT_URL.split(":");

  const intentData = application.activity[0]["intent-filter"].flatMap((filter) => filter.data);

  expect(intentData).toContainEqual({ $: { "android:scheme": expectedScheme } });
});

it("refuses unencrypted connections to the internet", () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(application.$["android:usesCleartextTraffic"]).toBeUndefined();
});

it("disables over-the-air updates", () => {
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(application["meta-data"]).toContainEqual({
    $: { "android:name": "expo.modules.updates.ENABLED", "android:value": "false" },
  });
});

it("names no host besides the XML namespace", () => {
  const hosts = JSON.stringify({ android, ios }).match(/(?<=https?:\/\/)[\w.-]+/g);

  expect(new Set(hosts)).toEqual(new Set(["schemas.android.com"]));
});
