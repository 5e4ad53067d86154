import type { AppDependencies } from "@twotide/backend/dependencies";
import { DAY_MS, getDateInTimeZone, type LocalDate, type Role } from "@twotide/domain";

import { createAdjustableClock } from "../adjustableClock";
import type { ScenarioRequest } from "../devSchemas";
import { createFakes } from "../fakes/createFakes";
import { createInProcessApi } from "../users/createInProcessApi";
import { createUserFactory, type Profile } from "../users/createUserFactory";
import { signInWithoutCode } from "../users/signInWithoutCode";
import type { UserClient } from "../users/userClient";

export type ScenarioOptions = ScenarioRequest & { profiles?: Partial<Record<Role, Profile>> };

export type ScenarioContext = {
  now: Date;
  today: LocalDate;
  timeZone: string;
  signUpUser: (role: Role) => Promise<UserClient>;
  /** The server sees the requests that follow as made `durationMs` before `now`. */
  setTimeAgo: (durationMs: number) => void;
  setDaysAgo: (dayCount: number) => void;
};

/** Uses an app with a clock of its own, so that backdating does not affect concurrent requests. */
export function createScenarioContext(
  dependencies: AppDependencies,
  {
    language,
    theme,
    profiles,
    timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
  }: ScenarioOptions,
): ScenarioContext {
  const now = dependencies.clock.getNow();
  const clock = createAdjustableClock({ getNow: () => now });
  const userFactory = createUserFactory({
    ...createInProcessApi({ ...dependencies, ...createFakes(clock), clock }),
    // Sessions start at the shared clock's time: a backdated one could already have expired.
    signIn: (email) => signInWithoutCode(dependencies, email),
  });

  function setTimeAgo(durationMs: number): void {
    clock.setNow(new Date(now.getTime() - durationMs));
  }

  return {
    now,
    today: getDateInTimeZone(now, timeZone),
    timeZone,
    setTimeAgo,
    setDaysAgo: (dayCount) => setTimeAgo(dayCount * DAY_MS),
    async signUpUser(role) {
      const signUp = role === "tracker" ? userFactory.signUpTracker : userFactory.signUpPartner;
      const client = await signUp({ ...profiles?.[role], language, timeZone });
      return theme ? { ...client, user: await client.updateProfile({ theme }) } : client;
    },
  };
}
