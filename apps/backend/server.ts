import { once } from "node:events";

import { MINUTE_MS } from "@twotide/domain";

import { createApp } from "./app";
import { parseConfig, serverConfigSchema } from "./config";
import type { AppDependencies } from "./dependencies";
import { deleteExpiredRows } from "./feature/cleanup/cleanupUsecase";
import { connectDatabase } from "./infra/database/connectDatabase";
import { startHttpServer } from "./infra/httpServer";
import { createIdentityProviders } from "./infra/identity/createIdentityProviders";
import { createBufferedOutput, createLogger, getLoggableFields } from "./infra/logger";
import { runCommand } from "./infra/runCommand";
import { createSmtpMailSender } from "./infra/smtpMailSender";
import { systemClock } from "./infra/systemClock";

const CLEANUP_INTERVAL_MS = 15 * MINUTE_MS;

async function runCleanup(dependencies: AppDependencies): Promise<void> {
  try {
    await deleteExpiredRows(dependencies);
  } catch (error) {
    dependencies.logger.error(getLoggableFields(error), "Cleanup failed");
  }
}

async function runServer(): Promise<void> {
  const config = parseConfig(serverConfigSchema, process.env);
  const logger = createLogger(createBufferedOutput());
  const database = connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  const dependencies: AppDependencies = {
    repositories: database.repositories,
    runTransaction: database.runTransaction,
    clock: systemClock,
    logger,
    mailSender: createSmtpMailSender(config.SMTP_URL, config.MAIL_FROM),
    identityProviders: createIdentityProviders(config, systemClock),
    settings: {
      authSecret: config.AUTH_SECRET,
      trustedProxyCount: config.TRUSTED_PROXY_COUNT,
      hourlyLimitPerIp: config.HOURLY_LIMIT_PER_IP,
    },
  };

  const shutdownSignal = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  const server = await startHttpServer(createApp(dependencies), config.PORT, config.HOST);
  logger.info({ port: server.port }, "Server listening");
  logger.flush();
  let cleanup = runCleanup(dependencies);
  const cleanupTimer = setInterval(() => {
    cleanup = runCleanup(dependencies);
  }, CLEANUP_INTERVAL_MS);

  await shutdownSignal;
  clearInterval(cleanupTimer);
  await Promise.all([server.drainRequests(), cleanup]);
  await database.closeConnections();
  logger.info("Server stopped");
}

await runCommand(runServer);
