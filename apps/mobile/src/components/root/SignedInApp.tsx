import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { CycleAnalysisProvider } from "../../contexts/CycleAnalysisContext";
import { SyncContext } from "../../contexts/SyncContext";
import { usePushTokenRegistration } from "../../hooks/usePushTokenRegistration";
import { useSyncTriggers } from "../../hooks/useSyncTriggers";
import { MainNavigator } from "../../navigation/MainNavigator";
import { NavigationRoot } from "../../navigation/NavigationRoot";
import type { UserStores } from "../../session/openUserStores";
import { AppLockGate } from "../appLock/AppLockGate";
import { PurchaseDelivery } from "../paywall/PurchaseDelivery";
import { ReminderScheduler } from "../reminders/ReminderScheduler";

export function SignedInApp({ stores }: { stores: UserStores }): ReactNode {
  useSyncTriggers(stores);
  usePushTokenRegistration();

  return (
    <SyncContext value={stores.syncStore}>
      <QueryClientProvider client={stores.queryClient}>
        <CycleAnalysisProvider>
          <ReminderScheduler />
          <PurchaseDelivery />
          <AppLockGate>
            <NavigationRoot>
              <MainNavigator />
            </NavigationRoot>
          </AppLockGate>
        </CycleAnalysisProvider>
      </QueryClientProvider>
    </SyncContext>
  );
}
