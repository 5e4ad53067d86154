import AsyncStorage from "@react-native-async-storage/async-storage";

import { appLockService } from "./appLockService";
import type { AppServices } from "./appServices";
import { deviceClock } from "./deviceClock";
import { createDeviceService } from "./deviceService";
import { deleteExpiredFiles, fileService } from "./fileService";
import { createHttpClient } from "./httpClient";
import { createIdentityService } from "./identityService";
import { createNotificationService } from "./notificationService";
import { secureTokenStore } from "./tokenStore";

export function createPhoneServices(apiUrl: string): AppServices {
  deleteExpiredFiles();
  return {
    http: createHttpClient(apiUrl),
    storage: AsyncStorage,
    tokenStore: secureTokenStore,
    clock: deviceClock,
    device: createDeviceService(),
    notifications: createNotificationService(),
    identity: createIdentityService(apiUrl),
    files: fileService,
    appLock: appLockService,
  };
}
