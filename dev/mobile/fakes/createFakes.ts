import { createFakeAppLockService, type FakeAppLockService } from "./fakeAppLockService";
import { createFakeIdentityService, type FakeIdentityService } from "./fakeIdentityService";
import {
  createFakeNotificationService,
  type FakeNotificationService,
} from "./fakeNotificationService";
import { createFakePurchaseService, type FakePurchaseService } from "./fakePurchaseService";

/** Each fake has a mutable `state` that selects its behaviour and records its calls. */
type StatefulFakes = {
  appLock: FakeAppLockService;
  identity: FakeIdentityService;
  notifications: FakeNotificationService;
  purchases: FakePurchaseService;
};

export type FakeStates = { [Name in keyof StatefulFakes]?: Partial<StatefulFakes[Name]["state"]> };

export function createFakes(
  states: FakeStates = {},
): StatefulFakes & { getPushToken: () => Promise<string> } {
  const pushToken = `dev-push-${Math.random().toString(36).slice(2)}`;
  return {
    appLock: createFakeAppLockService(states.appLock),
    identity: createFakeIdentityService(states.identity),
    notifications: createFakeNotificationService(states.notifications),
    purchases: createFakePurchaseService(states.purchases),
    getPushToken: async () => pushToken,
  };
}
