const tsx = require("tsx/cjs/api");

/** Starts one API per Jest worker, so that each test controls its server's clock. */
module.exports = async function startApiServers({ maxWorkers }) {
  const { startDevApiProcess } = tsx.require(
    "@twotide/dev-backend/testing/startDevApiProcess.ts",
    __filename,
  );
  const servers = await Promise.all(Array.from({ length: maxWorkers }, () => startDevApiProcess()));
  globalThis.apiServers = servers;
  process.env.TEST_API_URLS = JSON.stringify(servers.map((server) => server.url));
};
