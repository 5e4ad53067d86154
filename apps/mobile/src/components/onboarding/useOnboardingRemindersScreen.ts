import { useNavigation } from "@react-navigation/native";

import { type AsyncAction, useAsyncAction } from "../../hooks/useAsyncAction";
import { useUpdateDeviceSettings } from "../../hooks/useUpdateDeviceSettings";
import { useNotificationPermission } from "../reminders/useNotificationPermission";

type OnboardingRemindersScreenState = { enableReminders: AsyncAction; skipReminders: () => void };

export function useOnboardingRemindersScreen(): OnboardingRemindersScreenState {
  const navigation = useNavigation();
  const updateDeviceSettings = useUpdateDeviceSettings();
  const { requestPermission } = useNotificationPermission();

  function finishOnboarding(areRemindersEnabled: boolean): void {
    navigation.reset({ routes: [{ name: "TrackerTabs" }] });
    updateDeviceSettings({ isOnboarding: false, areRemindersEnabled });
  }

  const enableReminders = useAsyncAction(async () => {
    await requestPermission();
    finishOnboarding(true);
  });

  return { enableReminders, skipReminders: () => finishOnboarding(false) };
}
