import NetInfo from "@react-native-community/netinfo";
import { setStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";
import { AppState, type AppStateStatus, BackHandler, Linking, Share } from "react-native";

import { ignoreError } from "../utils/ignoreError";

type Unsubscribe = () => void;

export type DeviceService = {
  createId: () => string;
  getLanguageTags: () => string[];
  /** 0 for Sunday, 1 for Monday. */
  getFirstWeekday: () => number;
  playHaptic: () => void;
  copyText: (text: string) => Promise<unknown>;
  shareText: (text: string) => Promise<unknown>;
  openSystemSettings: () => Promise<void>;
  subscribeToAppState: (listener: (status: AppStateStatus) => void) => Unsubscribe;
  /** Only a hint to retry: a connected network does not prove that the API is reachable. */
  subscribeToReconnect: (listener: () => void) => Unsubscribe;
  /** While subscribed, `listener` replaces the default action of Android's back button. */
  subscribeToBackButton: (listener: () => void) => Unsubscribe;
};

export function createDeviceService(): DeviceService {
  // NetInfo's reachability check would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    createId: randomUUID,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? 1) - 1,
    // A missing haptic must not fail the action that it accompanies.
    playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError),
    copyText: (text) => setStringAsync(text),
    shareText: (message) => Share.share({ message }),
    openSystemSettings: () => Linking.openSettings(),
    subscribeToAppState(listener) {
      const subscription = AppState.addEventListener("change", listener);
      return () => subscription.remove();
    },
    subscribeToReconnect: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected) listener();
      }),
    subscribeToBackButton(listener) {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
