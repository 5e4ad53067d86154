import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { getRequestListener } from "@hono/node-server";
import type { Hono } from "hono";

const DRAIN_TIMEOUT_MS = 20_000;
const DRAIN_POLL_INTERVAL_MS = 100;
/** Longer than the 60 seconds for which common proxies reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

type HttpServer = {
  port: number;
  /** Stops accepting connections, and resolves when the requests in progress have finished. */
  drainRequests: () => Promise<void>;
};

export async function startHttpServer(app: Hono, port: number, host?: string): Promise<HttpServer> {
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) => {
    if (!server.listening) response.setHeader("Connection", "close");
    void handleRequest(request, response);
  });
  await once(server.listen(port, host), "listening");

  return {
    port: (server.address() as AddressInfo).port,
    async drainRequests() {
      // `close` ends only the connections that are idle at the moment of the call.
      const pollTimer = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
      const timeoutTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), "close");
      clearInterval(pollTimer);
      clearTimeout(timeoutTimer);
    },
  };
}
