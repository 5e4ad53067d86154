module.exports = async function stopApiServers() {
  await Promise.all(globalThis.apiServers.map((server) => server.stopServer()));
};
