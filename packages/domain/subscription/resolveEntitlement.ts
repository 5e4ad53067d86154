import type { Entitlement, Plan } from "./entitlement";

export type Subscription = { plan: Plan; status: Entitlement["status"]; expiresAt: string };

type EntitlementInput = {
  /** The end of the tracker's signup trial, also when resolving for a linked partner. */
  trialEndsAt: string | null;
  ownSubscription: Subscription | null;
  linkedSubscription: Subscription | null;
  now: Date;
};

type Grant = Entitlement & { expiresAt: string };

function listGrants(input: EntitlementInput): Grant[] {
  const grants: Grant[] = [];
  for (const source of ["ownSubscription", "linkedSubscription"] as const) {
    const subscription = input[source];
    if (subscription === null) continue;
    const { status, plan, expiresAt } = subscription;
    grants.push({ status, source, plan, expiresAt });
  }
  if (input.trialEndsAt !== null) {
    grants.push({
      status: "trial",
      source: "signupTrial",
      plan: null,
      expiresAt: input.trialEndsAt,
    });
  }
  return grants;
}

/** Precedence: the user's own subscription, the linked person's, then the signup trial. */
export function resolveEntitlement(input: EntitlementInput): Entitlement {
  const grants = listGrants(input);
  const activeGrant = grants.find(
    ({ status, expiresAt }) => status !== "expired" && Date.parse(expiresAt) > input.now.getTime(),
  );
  if (activeGrant) return activeGrant;

  const [lastGrant] = grants.sort(
    (left, right) => Date.parse(right.expiresAt) - Date.parse(left.expiresAt),
  );
  if (lastGrant) return { ...lastGrant, status: "expired" };
  return { status: "expired", source: null, plan: null, expiresAt: null };
}
