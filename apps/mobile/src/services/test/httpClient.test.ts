import { once } from "node:events";
import { createServer } from "node:http";
import { inspect } from "node:util";

import { isNetworkError } from "@twotide/contracts";

import { createHttpClient } from "../httpClient";

const REQUEST = { method: "GET", path: "/account" };

let server = null;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  return createHttpClient(`http://127.0.0.1:${server.address().port}`);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it("sends the token as a bearer header", async () => {
  const http = await startServer((request, response) =>
    response.end(request.headers.authorization),
  );

  const { body } = await http.sendRequest(REQUEST, "secret-token");

  expect(body).toBe("Bearer secret-token");
});

it("times out when the server never answers", async () => {
  const http = await startServer(() => undefined);

  const error = await http.sendRequest(REQUEST, null).catch((rejection) => rejection);

  expect(isNetworkError(error)).toBe(true);
});

it("keeps the token out of a network error", async () => {
  const http = await startServer((request) => request.socket.destroy());

  const error = await http.sendRequest(REQUEST, "secret-token").catch((rejection) => rejection);

  expect(inspect(error, { depth: null })).not.toContain("secret-token");
});
