import type { AppDependencies } from "@twotide/backend/dependencies";
import type { Role } from "@twotide/domain";

import type { ScenarioName, TestLogin } from "../devSchemas";
import { createScenario } from "./createScenario";

type Seed = { name: ScenarioName; profiles: Partial<Record<Role, TestLogin>> };

function defineLogin(displayName: string, description: string): TestLogin {
  return { email: `${displayName.toLowerCase()}@example.com`, displayName, description };
}

const SEEDS: Seed[] = [
  {
    name: "couple",
    profiles: {
      tracker: defineLogin("Mina", "Tracker with eight months of logs, linked to Jun"),
      partner: defineLogin("Jun", "Partner, linked to Mina"),
    },
  },
  { name: "soloTracker", profiles: { tracker: defineLogin("Sofia", "Solo tracker on the trial") } },
  { name: "emptyTracker", profiles: { tracker: defineLogin("Yuki", "Tracker with no logs") } },
  {
    name: "expiredCouple",
    profiles: {
      tracker: defineLogin("Lena", "Tracker whose trial has ended, linked to Alex"),
      partner: defineLogin("Alex", "Partner whose trial has ended, linked to Lena"),
    },
  },
  { name: "unlinkedPartner", profiles: { partner: defineLogin("Sam", "Partner with no link") } },
];

/** Returns the logins of `seeds` whose accounts exist. */
export async function listTestLogins(
  { repositories }: AppDependencies,
  seeds: Seed[] = SEEDS,
): Promise<TestLogin[]> {
  const logins = seeds.flatMap(({ profiles }) => Object.values(profiles));
  const accounts = await Promise.all(
    logins.map(({ email }) => repositories.account.findAccountByEmail(email)),
  );
  return logins.filter((_, index) => accounts[index]);
}

/** Skips each seed of which an account exists, so a restart keeps all data. */
export async function seedTestLogins(dependencies: AppDependencies): Promise<void> {
  for (const seed of SEEDS) {
    const existingLogins = await listTestLogins(dependencies, [seed]);
    if (existingLogins.length === 0) await createScenario(dependencies, seed);
  }
}
