import { databaseConfigSchema, parseConfig } from "./config";
import { migrateDatabase } from "./infra/database/migrateDatabase";
import { runCommand } from "./infra/runCommand";

await runCommand(async () => {
  await migrateDatabase(parseConfig(databaseConfigSchema, process.env).DATABASE_URL);
  console.log("The database is up to date.");
});
