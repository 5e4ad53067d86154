import { createHash } from "node:crypto";

import { signInAsync } from "expo-apple-authentication";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { createIdentityService } from "../identityService";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  signInAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes),
  digestStringAsync: async (algorithm, text, { encoding }) =>
    require("node:crypto").createHash(algorithm).update(text).digest(encoding),
}));

const CALLBACK_URL = "https://api.example.com/auth/oauth/callback";
const NONCE = { nonce: "nonce", nonceHash: "nonce-hash" };
const APPLE = { provider: "apple", clientId: "com.example.web" };
const GOOGLE = { provider: "google", clientId: "123-abc.apps.googleusercontent.com" };

function requestCredential(platform, client) {
  jest.replaceProperty(Platform, "OS", platform);
  return createIdentityService("https://api.example.com/").requestCredential(client, NONCE);
}

function getAuthorizationParameters() {
  return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

/** The provider echoes the request's `state` unless `parameters` has one. */
function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (_url, returnUrl) => {
    const { state } = getAuthorizationParameters();
    return {
      type: "success",
      url: `${returnUrl}?${new URLSearchParams({ state, ...parameters })}`,
    };
  });
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  {
    platform: "ios",
    redirectUri: "com.googleusercontent.apps.123-abc:/oauthredirect",
    returnUrl: "com.googleusercontent.apps.123-abc:/oauthredirect",
  },
  { platform: "android", redirectUri: CALLBACK_URL, returnUrl: "twotide://oauth" },
])("Google on $platform", ({ platform, redirectUri, returnUrl }) => {
  beforeEach(() => mockRedirect({ code: "code" }));

  it("requests a code for the nonce hash", async () => {
    await requestCredential(platform, GOOGLE);

    expect(getAuthorizationParameters()).toMatchObject({
      client_id: GOOGLE.clientId,
      redirect_uri: redirectUri,
      response_type: "code",
      scope: "openid email",
      nonce: "nonce-hash",
    });
  });

  it("waits for the URL that reopens the app", async () => {
    await requestCredential(platform, GOOGLE);

    expect(openAuthSessionAsync).toHaveBeenLastCalledWith(expect.any(String), returnUrl);
  });

  it("returns the code with the unhashed nonce", async () => {
    const { request } = await requestCredential(platform, GOOGLE);

    expect(request).toMatchObject({
      ...GOOGLE,
      nonce: "nonce",
      authorizationCode: "code",
      redirectUri,
    });
  });

  it("returns the verifier of the PKCE challenge", async () => {
    const { request } = await requestCredential(platform, GOOGLE);

    expect(getAuthorizationParameters()).toMatchObject({
      code_challenge: createHash("sha256").update(request.codeVerifier).digest("base64url"),
      code_challenge_method: "S256",
    });
  });
});

const APPLE_REQUEST = {
  provider: "apple",
  nonce: "nonce",
  idToken: "token",
  authorizationCode: "code",
};

describe("Apple on ios", () => {
  beforeEach(() => {
    signInAsync.mockResolvedValue({
      identityToken: "token",
      authorizationCode: "code",
      fullName: { givenName: "Mina" },
    });
  });

  it("passes the nonce hash to the system sheet", async () => {
    await requestCredential("ios", APPLE);

    expect(signInAsync.mock.lastCall[0].nonce).toBe("nonce-hash");
  });

  it("returns the tokens and the first name", async () => {
    expect(await requestCredential("ios", APPLE)).toEqual({
      request: APPLE_REQUEST,
      firstName: "Mina",
    });
  });

  it("returns null when the sheet is cancelled", async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error(), { code: "ERR_REQUEST_CANCELED" }));

    expect(await requestCredential("ios", APPLE)).toBeNull();
  });

  it("rejects with any other error", async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error(), { code: "ERR_REQUEST_FAILED" }));

    await expect(requestCredential("ios", APPLE)).rejects.toHaveProperty(
      "code",
      "ERR_REQUEST_FAILED",
    );
  });
});

describe("Apple on android", () => {
  beforeEach(() => mockRedirect({ code: "code", id_token: "token" }));

  it("requests a form post to the API's callback", async () => {
    await requestCredential("android", APPLE);

    expect(getAuthorizationParameters()).toEqual({
      client_id: APPLE.clientId,
      redirect_uri: CALLBACK_URL,
      response_type: "code id_token",
      response_mode: "form_post",
      scope: "name email",
      nonce: "nonce-hash",
      state: expect.any(String),
    });
  });

  it("percent-encodes spaces", async () => {
    await requestCredential("android", APPLE);

    expect(openAuthSessionAsync.mock.lastCall[0]).toContain("scope=name%20email");
  });

  it("returns the tokens of a repeat authorization, which has no name", async () => {
    expect(await requestCredential("android", APPLE)).toEqual({ request: APPLE_REQUEST });
  });

  it("returns the first name of a first authorization", async () => {
    mockRedirect({ code: "code", id_token: "token", user: '{"name":{"firstName":"민아"}}' });

    expect(await requestCredential("android", APPLE)).toHaveProperty("firstName", "민아");
  });
});

describe.each([
  { client: APPLE, cancellationError: "user_cancelled_authorize" },
  { client: GOOGLE, cancellationError: "access_denied" },
])("the browser flow of $client.provider", ({ client, cancellationError }) => {
  it("rejects a response with another state", async () => {
    mockRedirect({ code: "code", id_token: "token", state: "other" });

    await expect(requestCredential("android", client)).rejects.toThrow("state_mismatch");
  });

  it("rejects a provider error", async () => {
    mockRedirect({ error: "server_error" });

    await expect(requestCredential("android", client)).rejects.toThrow("server_error");
  });

  it("returns null when the user declines", async () => {
    mockRedirect({ error: cancellationError });

    expect(await requestCredential("android", client)).toBeNull();
  });

  it("returns null when the browser is closed", async () => {
    openAuthSessionAsync.mockResolvedValue({ type: "dismiss" });

    expect(await requestCredential("android", client)).toBeNull();
  });
});
