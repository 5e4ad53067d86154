import { generateKeyPairSync } from "node:crypto";

import { expect, it } from "vitest";

import { parseConfig, serverConfigSchema } from "../config";
import { createIdentityProviders } from "../infra/identity/createIdentityProviders";
import { systemClock } from "../infra/systemClock";

const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgres://localhost/twotide",
  SMTP_URL: "smtp://localhost:2525",
  MAIL_FROM: "Twotide <hello@example.com>",
  AUTH_SECRET: "s".repeat(32),
};

function parseWith(variables: NodeJS.ProcessEnv) {
  return parseConfig(serverConfigSchema, { ...REQUIRED_VARIABLES, ...variables });
}

it.each(Object.keys(REQUIRED_VARIABLES))("names %s when it is missing", (name) => {
  expect(() => parseWith({ [name]: undefined })).toThrow(name);
});

it.each([
  ["PORT", "eighty"],
  ["AUTH_SECRET", "short"],
  ["SMTP_URL", "https://localhost"],
  ["APPLE_PRIVATE_KEY", "AuthKey.p8"],
])("names %s when its value is %s", (name, value) => {
  expect(() => parseWith({ [name]: value })).toThrow(name);
});

it("uses the default for an empty variable", () => {
  expect(parseWith({ PORT: "" }).PORT).toBe(3000);
});

it("names the missing variable of a partly configured provider", () => {
  expect(() => parseWith({ GOOGLE_WEB_CLIENT_ID: "web" })).toThrow(
    "GOOGLE_WEB_CLIENT_SECRET: Required with GOOGLE_WEB_CLIENT_ID",
  );
});

it("turns on only the providers that have a client ID", () => {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const config = parseWith({
    APPLE_IOS_CLIENT_ID: "app.twotide",
    APPLE_TEAM_ID: "team",
    APPLE_KEY_ID: "key",
    APPLE_PRIVATE_KEY: privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
  });

  expect(createIdentityProviders(config, systemClock)).toMatchObject({
    apple: { clientIds: { iosClientId: "app.twotide", webClientId: null } },
    google: undefined,
  });
});
