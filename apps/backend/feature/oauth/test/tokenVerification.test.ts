import { generateKeyPairSync } from "node:crypto";

import { it } from "@twotide/dev-backend/testing/serverTest";
import { MINUTE_MS } from "@twotide/domain";
import { describe, expect } from "vitest";

import { expectRefusal } from "../../../test/expectRefusal";
import { NOW_SECONDS } from "./providerServer";
import { setUpProviders } from "./setUpProviders";

const EMAIL = "mina@example.com";
const unknownKey = generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey;

describe.each(["apple", "google"] as const)("%s", (provider) => {
  it("returns the same user for the same subject", async ({ server }) => {
    const { signIn } = await setUpProviders(server);
    const { token } = await signIn(provider);
    const user = await server
      .createClient(token)
      .createAccount({ role: "partner", displayName: "Jun", language: "en", timeZone: "UTC" });

    expect((await signIn(provider)).user).toEqual(user);
  });

  it.for([
    { fault: "wrong audience", claims: { aud: "another-app" } },
    { fault: "wrong issuer", claims: { iss: "https://issuer.example.com" } },
    { fault: "wrong signature", signingKey: unknownKey },
    { fault: "past expiry", claims: { exp: NOW_SECONDS - 1 } },
    { fault: "missing expiry", claims: { exp: undefined } },
    { fault: "different nonce", claims: { nonce: "another-nonce" } },
  ])("refuses a token with a $fault", async (options, { server }) => {
    const { signIn } = await setUpProviders(server);

    await expectRefusal(signIn(provider, options), "invalid_identity");
  });

  it("refuses a replayed nonce", async ({ server }) => {
    const { client, buildRequest } = await setUpProviders(server);
    const request = await buildRequest(provider);
    await client.signInWithOAuth(request);

    await expectRefusal(client.signInWithOAuth(request), "invalid_identity", "nonce");
  });

  it("refuses a nonce after 10 minutes", async ({ server }) => {
    const { client, buildRequest } = await setUpProviders(server);
    const request = await buildRequest(provider);
    server.clock.advanceTime(10 * MINUTE_MS);

    await expectRefusal(client.signInWithOAuth(request), "invalid_identity", "nonce");
  });

  it("refuses an authorization code that the provider refuses", async ({ server }) => {
    const { signIn, errorStatusByPath } = await setUpProviders(server);
    errorStatusByPath.set("/token", 400);

    await expectRefusal(signIn(provider), "invalid_identity");
  });

  it.for(["/keys", "/token"])("answers 503 when %s fails", async (path, { server }) => {
    const { signIn, errorStatusByPath } = await setUpProviders(server);
    errorStatusByPath.set(path, 500);

    await expectRefusal(signIn(provider), "service_unavailable");
  });

  it.for([true, "true"])(
    "opens the account of the address when email_verified is %j",
    async (isVerified, { server }) => {
      const { user } = await server.signUpTracker({ email: EMAIL });
      const { signIn } = await setUpProviders(server);
      const claims = { email: "Mina@example.com", email_verified: isVerified, hd: "example.com" };

      expect((await signIn(provider, { claims })).user).toEqual(user);
    },
  );

  it.for([false, "false", undefined])(
    "ignores the address when email_verified is %j",
    async (isVerified, { server }) => {
      await server.signUpTracker({ email: EMAIL });
      const { signIn } = await setUpProviders(server);
      const claims = { email: EMAIL, email_verified: isVerified, hd: "example.com" };

      expect((await signIn(provider, { claims })).user).toBeNull();
    },
  );

  it("refuses a valid token when the provider is off", async ({ server }) => {
    const { buildRequest } = await setUpProviders(server);
    const client = server.overrideDependencies({ identityProviders: {} }).createClient();

    await expectRefusal(client.signInWithOAuth(await buildRequest(provider)), "invalid_identity");
  });

  it("lists no client IDs when the provider is off", async ({ server }) => {
    const client = server.overrideDependencies({ identityProviders: {} }).createClient();

    expect((await client.getProviders())[provider]).toEqual({
      iosClientId: null,
      webClientId: null,
    });
  });
});
