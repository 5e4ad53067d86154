import { MAX_REQUEST_BYTES } from "@twotide/contracts";
import { it } from "@twotide/dev-backend/testing/serverTest";
import { expect, vi } from "vitest";

it.for(["/health", "/account", "/unknown"])(
  "forbids caching the response of %s",
  async (path, { server }) => {
    const response = await server.app.request(path);

    expect(response.headers.get("Cache-Control")).toBe("no-store");
  },
);

it("answers the health check with 503 when the database does not answer", async ({ server }) => {
  vi.spyOn(server.database.repositories.health, "checkConnection").mockRejectedValueOnce(
    new Error(),
  );

  expect((await server.app.request("/health")).status).toBe(503);
});

it.for([
  { contentType: "text/plain", body: '{"mood":false}', status: 400, field: "Content-Type" },
  { contentType: "application/json", body: '{"mood":', status: 400, field: "body" },
  { contentType: "application/json", body: '{"mood":"off"}', status: 400, field: "mood" },
  {
    contentType: "application/json",
    body: " ".repeat(MAX_REQUEST_BYTES + 1),
    status: 413,
    field: "body",
  },
])(
  "refuses a bad $field with status $status",
  async ({ contentType, body, status, field }, { server }) => {
    const { token } = await server.signUpTracker();
    const headers = { Authorization: `Bearer ${token}`, "Content-Type": contentType };

    const response = await server.app.request("/sharing", { method: "PUT", headers, body });

    expect(response.status).toBe(status);
    expect((await response.json()).error.message).toContain(`${field}:`);
  },
);

it.for([
  { trustedProxyCount: 0, secondHeader: "192.0.2.2", expectedStatus: 429 },
  { trustedProxyCount: 1, secondHeader: "192.0.2.2", expectedStatus: 200 },
  { trustedProxyCount: 1, secondHeader: "192.0.2.2, 192.0.2.1", expectedStatus: 429 },
])(
  "answers X-Forwarded-For $secondHeader behind $trustedProxyCount proxies with $expectedStatus once 192.0.2.1 is at its limit",
  async ({ trustedProxyCount, secondHeader, expectedStatus }, { server }) => {
    const settings = { ...server.dependencies.settings, trustedProxyCount, hourlyLimitPerIp: 1 };
    const { app } = server.overrideDependencies({ settings });
    const requestNonce = (header: string) =>
      app.request("/auth/nonce", { method: "POST", headers: { "X-Forwarded-For": header } });
    await requestNonce("192.0.2.1");

    expect((await requestNonce(secondHeader)).status).toBe(expectedStatus);
  },
);
