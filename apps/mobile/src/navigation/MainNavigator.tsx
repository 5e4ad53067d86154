import type { ReactNode } from "react";

import { CycleHistoryScreen } from "../components/cycleHistory/CycleHistoryScreen";
import { CycleSettingsScreen } from "../components/cycleSettings/CycleSettingsScreen";
import { DayLogScreen } from "../components/dayLog/DayLogScreen";
import { EditPeriodsScreen } from "../components/editPeriods/EditPeriodsScreen";
import { ExportScreen } from "../components/export/ExportScreen";
import { ImportScreen } from "../components/import/ImportScreen";
import { LegalScreen } from "../components/legal/LegalScreen";
import { ThreadScreen } from "../components/messages/ThreadScreen";
import { NoteEditorScreen } from "../components/notes/NoteEditorScreen";
import { OnboardingCycleScreen } from "../components/onboarding/OnboardingCycleScreen";
import { OnboardingRemindersScreen } from "../components/onboarding/OnboardingRemindersScreen";
import { PaywallScreen } from "../components/paywall/PaywallScreen";
import { SettingsScreen } from "../components/settings/SettingsScreen";
import { AppointmentSummaryScreen } from "../components/summary/AppointmentSummaryScreen";
import { SyncStatusScreen } from "../components/syncStatus/SyncStatusScreen";
import { useDeviceSetting } from "../contexts/SessionContext";
import { useSyncState } from "../contexts/SyncContext";
import { PartnerTabs } from "./PartnerTabs";
import { Stack } from "./routes";
import { TrackerTabs } from "./TrackerTabs";

export function MainNavigator(): ReactNode {
  const isTracker = useSyncState((state) => state.user.role === "tracker");
  const isOnboarding = useDeviceSetting("isOnboarding");

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarding && (
        <Stack.Group>
          <Stack.Screen name="OnboardingCycle" component={OnboardingCycleScreen} />
          <Stack.Screen name="OnboardingReminders" component={OnboardingRemindersScreen} />
        </Stack.Group>
      )}
      {isTracker ? (
        <Stack.Group>
          <Stack.Screen name="TrackerTabs" component={TrackerTabs} />
          <Stack.Screen name="DayLog" component={DayLogScreen} />
          <Stack.Screen
            name="EditPeriods"
            component={EditPeriodsScreen}
            // On iOS 26 the back swipe starts anywhere, and would take the swipe to the previous month.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="CycleHistory" component={CycleHistoryScreen} />
          <Stack.Screen name="CycleSettings" component={CycleSettingsScreen} />
          <Stack.Screen name="AppointmentSummary" component={AppointmentSummaryScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Thread" component={ThreadScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="PartnerTabs" component={PartnerTabs} />
          <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: "slide_from_bottom" }}
      />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Navigator>
  );
}
