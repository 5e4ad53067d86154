import { OAUTH_CALLBACK_PATH } from "@twotide/contracts";
import { it, NOW } from "@twotide/dev-backend/testing/serverTest";
import { jwtVerify } from "jose";
import { describe, expect } from "vitest";

import { expectRefusal } from "../../../test/expectRefusal";
import { signIdToken } from "./providerServer";
import { appleClientKeys, CALLBACK_URL, setUpProviders } from "./setUpProviders";

describe("Apple", () => {
  it("signs the client secret with the team's key", async ({ server }) => {
    const { signIn, formByPath } = await setUpProviders(server);
    await signIn("apple");

    const clientSecret = String(formByPath.get("/token")?.client_secret);

    expect(
      await jwtVerify(clientSecret, appleClientKeys.publicKey, { currentDate: new Date(NOW) }),
    ).toMatchObject({
      protectedHeader: { alg: "ES256", kid: "key" },
      payload: { iss: "team", sub: "ios-client", aud: "https://appleid.apple.com" },
    });
  });

  it.for([
    { clientId: "ios-client", expectedUri: undefined },
    { clientId: "web-client", expectedUri: CALLBACK_URL },
  ])(
    "sends redirect_uri $expectedUri for $clientId",
    async ({ clientId, expectedUri }, { server }) => {
      const { signIn, formByPath } = await setUpProviders(server);

      await signIn("apple", { clientId });

      expect(formByPath.get("/token")?.redirect_uri).toBe(expectedUri);
    },
  );

  it("refuses the authorization code of another subject", async ({ server }) => {
    const { client, buildRequest } = await setUpProviders(server);
    const request = await buildRequest("apple");
    request.authorizationCode = await signIdToken({ sub: "another-subject" });

    await expectRefusal(client.signInWithOAuth(request), "invalid_identity");
  });

  it("revokes the refresh token when the account is deleted", async ({ server }) => {
    const { signIn, createClient, formByPath } = await setUpProviders(server);
    const { token } = await signIn("apple");

    await createClient(token).deleteAccount();

    expect(formByPath.get("/revoke")).toMatchObject({
      client_id: "ios-client",
      token: "refresh-token",
    });
  });

  it("deletes the account when revocation fails", async ({ server }) => {
    const { signIn, createClient, errorStatusByPath } = await setUpProviders(server);
    const { token } = await signIn("apple");
    errorStatusByPath.set("/revoke", 500);

    await createClient(token).deleteAccount();

    expect((await server.database.readTables()).accounts).toEqual([]);
  });
});

describe("Google", () => {
  it.for([
    { clientId: "ios-client", expectedSecret: undefined },
    { clientId: "web-client", expectedSecret: "web-secret" },
  ])(
    "exchanges the code of $clientId with secret $expectedSecret",
    async ({ clientId, expectedSecret }, { server }) => {
      const { signIn, formByPath } = await setUpProviders(server);

      await signIn("google", { clientId });

      expect(formByPath.get("/token")).toEqual({
        grant_type: "authorization_code",
        code: expect.any(String),
        code_verifier: "verifier",
        redirect_uri: CALLBACK_URL,
        client_id: clientId,
        client_secret: expectedSecret,
      });
    },
  );

  it("refuses an unknown client ID without calling the provider", async ({ server }) => {
    const { signIn, formByPath } = await setUpProviders(server);

    await expectRefusal(signIn("google", { clientId: "another-app" }), "invalid_identity");
    expect(formByPath.size).toBe(0);
  });

  it("accepts the issuer without a scheme", async ({ server }) => {
    const { signIn } = await setUpProviders(server);
    const claims = { iss: "accounts.google.com" };

    await expect(signIn("google", { claims })).resolves.toHaveProperty("token");
  });

  it("ignores a verified address that Google does not host", async ({ server }) => {
    const { user } = await server.signUpTracker();
    const { signIn } = await setUpProviders(server);
    const claims = { email: user.email, email_verified: true };

    expect((await signIn("google", { claims })).user).toBeNull();
  });
});

describe("callback", () => {
  const parameters = new URLSearchParams({ code: "a&b c", state: "1", redirect: "other://app" });
  const expectedLocation = "twotide://oauth?code=a%26b%20c&state=1";

  it("forwards only the known parameters of a query", async ({ server }) => {
    const response = await server.app.request(`${OAUTH_CALLBACK_PATH}?${parameters}`);

    expect(response.headers.get("Location")).toBe(expectedLocation);
  });

  it("forwards only the known parameters of a form", async ({ server }) => {
    const response = await server.app.request(OAUTH_CALLBACK_PATH, {
      method: "POST",
      body: parameters,
    });

    expect(response.headers.get("Location")).toBe(expectedLocation);
  });
});
