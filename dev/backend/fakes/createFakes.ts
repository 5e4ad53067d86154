import type { PurchaseVerifier } from "@twotide/backend/dependencies";
import type { Clock } from "@twotide/domain";

import { createFakeIdentityProviders, type FakeIdentityProviders } from "./fakeIdentityProviders";
import { createFakeMailSender, type FakeMailSender } from "./fakeMailSender";
import { createFakePurchaseVerifier } from "./fakePurchaseVerifier";
import { createFakePushSender, type FakePushSender } from "./fakePushSender";

export type Fakes = {
  mailSender: FakeMailSender;
  pushSender: FakePushSender;
  purchaseVerifier: PurchaseVerifier;
  identityProviders: FakeIdentityProviders;
};

/** `printLine` receives each sign-in code that is mailed. */
export function createFakes(clock: Clock, printLine?: (line: string) => void): Fakes {
  return {
    mailSender: createFakeMailSender(printLine),
    pushSender: createFakePushSender(),
    purchaseVerifier: createFakePurchaseVerifier(clock),
    identityProviders: createFakeIdentityProviders(),
  };
}
