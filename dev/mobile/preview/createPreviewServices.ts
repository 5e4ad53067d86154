import "./preview.css";

import AsyncStorage from "@react-native-async-storage/async-storage";
import type { AppServices } from "@twotide/mobile/src/services/appServices";
import { deviceClock } from "@twotide/mobile/src/services/deviceClock";
import { createHttpClient } from "@twotide/mobile/src/services/httpClient";

import { createFakes, type FakeStates } from "../fakes/createFakes";
import { previewDeviceService } from "./previewDeviceService";
import { previewFileService } from "./previewFileService";
import { PREVIEW_TOKEN_KEY } from "./previewOptions";

/** Stand-ins for the phone services that a browser lacks. */
export function createPreviewServices(apiUrl: string, fakeStates?: FakeStates): AppServices {
  return {
    ...createFakes(fakeStates),
    http: createHttpClient(apiUrl),
    storage: AsyncStorage,
    clock: deviceClock,
    device: previewDeviceService,
    files: previewFileService,
    tokenStore: {
      getToken: () => AsyncStorage.getItem(PREVIEW_TOKEN_KEY),
      setToken: (token) => AsyncStorage.setItem(PREVIEW_TOKEN_KEY, token),
      deleteToken: () => AsyncStorage.removeItem(PREVIEW_TOKEN_KEY),
    },
  };
}
