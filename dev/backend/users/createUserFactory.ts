import { randomBytes } from "node:crypto";

import { createApiClient, type SessionResponse, type Transport } from "@twotide/contracts";
import type { Clock, Language, Role } from "@twotide/domain";

import { createUserClient, type UserClient } from "./userClient";

/** The defaults are a unique address, Mina or Jun, English and UTC. */
export type Profile = {
  email?: string;
  displayName?: string;
  language?: Language;
  timeZone?: string;
};

export type Couple = { tracker: UserClient; partner: UserClient };

export type UserFactory = {
  signUpTracker: (profile?: Profile) => Promise<UserClient>;
  signUpPartner: (profile?: Profile) => Promise<UserClient>;
  createLinkedCouple: (profiles?: Partial<Record<Role, Profile>>) => Promise<Couple>;
};

/** The means to reach one server, in this process or over HTTP. */
export type ServerAccess = {
  signIn: (email: string) => Promise<SessionResponse>;
  /** Omit `token` for signed-out requests. */
  createTransport: (token?: string) => Transport;
  clock: Clock;
};

const DISPLAY_NAME_BY_ROLE: Record<Role, string> = { tracker: "Mina", partner: "Jun" };

export async function linkCouple({ tracker, partner }: Couple): Promise<void> {
  const { code } = await tracker.createLinkCode();
  await partner.joinLink(code);
}

export function createUserFactory({ signIn, createTransport, clock }: ServerAccess): UserFactory {
  async function signUpUser(role: Role, profile: Profile = {}): Promise<UserClient> {
    const {
      email = `${role}.${randomBytes(4).toString("hex")}@example.com`,
      displayName = DISPLAY_NAME_BY_ROLE[role],
      language = "en",
      timeZone = "UTC",
    } = profile;
    const { token } = await signIn(email);
    const transport = createTransport(token);
    const request = { role, displayName, language, timeZone, hasConsented: true };
    const user = await createApiClient(transport).createAccount(request);
    return createUserClient({ token, user }, transport, clock);
  }

  return {
    signUpTracker: (profile) => signUpUser("tracker", profile),
    signUpPartner: (profile) => signUpUser("partner", profile),
    async createLinkedCouple(profiles = {}) {
      const tracker = await signUpUser("tracker", profiles.tracker);
      const partner = await signUpUser("partner", profiles.partner);
      await linkCouple({ tracker, partner });
      return { tracker, partner };
    },
  };
}
