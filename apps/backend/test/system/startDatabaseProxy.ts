import { connect } from "node:net";
import { pipeline } from "node:stream";

import { startTcpServer } from "@twotide/dev-backend/testing/startTcpServer";
import { onTestFinished } from "vitest";

/** A loopback proxy to the database at `databaseUrl`, which lasts until the test finishes. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets = [];
  const proxy = await startTcpServer((socket) => {
    clientSockets.push(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => {});
  });
  onTestFinished(proxy.stopListening);

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxy.port}`;
  return {
    ...proxy,
    url: proxyUrl.href,
    /** Discards what the open connections send, without closing them. Resolves on the first query. */
    discardQueries: () =>
      new Promise((resolve) => {
        for (const socket of clientSockets) socket.unpipe().on("data", resolve).resume();
      }),
  };
}
