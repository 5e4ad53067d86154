import { emailSchema } from "@twotide/contracts";
import { PLANS } from "@twotide/domain";
import * as z from "zod";

import { databaseConfigSchema, parseConfig } from "./config";
import { grantSubscription } from "./feature/subscription/subscriptionUsecase";
import { connectDatabase } from "./infra/database/connectDatabase";
import { runCommand } from "./infra/runCommand";
import { systemClock } from "./infra/systemClock";

const USAGE = `Usage: npm run subscription:grant -- <email> <${PLANS.join("|")}>`;
const argumentsSchema = z.tuple([emailSchema, z.enum(PLANS)]);

await runCommand(async () => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) throw new Error(USAGE);
  const [email, plan] = parsedArguments.data;

  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  const { repositories, closeConnections } = connectDatabase(DATABASE_URL);
  try {
    const expiresAt = await grantSubscription({ repositories, clock: systemClock }, email, plan);
    if (!expiresAt) throw new Error(`No user has the address ${email}. They must sign up first.`);
    console.log(`${email} is subscribed until ${expiresAt.toISOString()}.`);
  } finally {
    await closeConnections();
  }
});
