import type { AppDependencies } from "@twotide/backend/dependencies";
import type { DayLog, LocalDate } from "@twotide/domain";

import { type Scenario, type ScenarioName, scenarioSchema } from "../devSchemas";
import { type Couple, linkCouple } from "../users/createUserFactory";
import { generateHistory } from "./generateHistory";
import {
  createScenarioContext,
  type ScenarioContext,
  type ScenarioOptions,
} from "./scenarioContext";
import { seedCouple } from "./seedCouple";

type SeedScenario = (context: ScenarioContext) => Promise<Partial<Couple>>;

const SHORT_HISTORY_DAY_COUNT = 99;

/** Three cycles that average 30 days, and `today` as day 9 of the fourth. */
function generateShortHistory(today: LocalDate): DayLog[] {
  return generateHistory({
    today,
    dayCount: SHORT_HISTORY_DAY_COUNT,
    seed: 2,
    cycleLengths: [31, 29, 30],
  });
}

async function seedNewCouple({ signUpUser }: ScenarioContext): Promise<Couple> {
  const couple = { tracker: await signUpUser("tracker"), partner: await signUpUser("partner") };
  await linkCouple(couple);
  return couple;
}

async function seedSoloTracker({ signUpUser, today }: ScenarioContext): Promise<Partial<Couple>> {
  const tracker = await signUpUser("tracker");
  await tracker.putHistory(generateShortHistory(today));
  return { tracker };
}

async function seedExpiredCouple(context: ScenarioContext): Promise<Couple> {
  context.setDaysAgo(SHORT_HISTORY_DAY_COUNT);
  const couple = await seedNewCouple(context);
  context.setDaysAgo(0);
  await couple.tracker.putHistory(generateShortHistory(context.today));
  return couple;
}

const SEED_BY_SCENARIO_NAME: Record<ScenarioName, SeedScenario> = {
  couple: seedCouple,
  newCouple: seedNewCouple,
  expiredCouple: seedExpiredCouple,
  soloTracker: seedSoloTracker,
  emptyTracker: async ({ signUpUser }) => ({ tracker: await signUpUser("tracker") }),
  unlinkedPartner: async ({ signUpUser }) => ({ partner: await signUpUser("partner") }),
};

/** Writes through the real routes, in one transaction, so an interrupted run leaves nothing. */
export function createScenario(
  dependencies: AppDependencies,
  options: ScenarioOptions,
): Promise<Scenario> {
  return dependencies.runTransaction(async (repositories) => {
    const context = createScenarioContext(
      { ...dependencies, repositories, runTransaction: (operation) => operation(repositories) },
      options,
    );
    const { tracker = null, partner = null } = await SEED_BY_SCENARIO_NAME[options.name](context);
    return scenarioSchema.parse({ tracker, partner });
  });
}
