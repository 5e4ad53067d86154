import type { AppServices } from "@twotide/mobile/src/services/appServices";
import { createPhoneServices } from "@twotide/mobile/src/services/createPhoneServices";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { createFakes } from "./fakes/createFakes";
import { createPreviewServices } from "./preview/createPreviewServices";
import { parsePreviewOptions } from "./preview/previewOptions";

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? "3000";

export function createDevServices(): { services: AppServices; hasTestLogins: boolean } {
  if (Platform.OS === "web") {
    const options = parsePreviewOptions(location.search);
    const apiUrl = options.apiUrl ?? `http://${location.hostname}:${API_PORT}`;
    return {
      services: createPreviewServices(apiUrl, options.fakeStates),
      hasTestLogins: options.hasTestLogins ?? true,
    };
  }

  // The dev API runs on the computer that served this bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const { identity, purchases, getPushToken } = createFakes();
  return {
    services: {
      ...createPhoneServices(`http://${hostname}:${API_PORT}`),
      identity,
      purchases,
      getPushToken,
    },
    hasTestLogins: true,
  };
}
