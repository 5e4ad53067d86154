import type { DeviceClock, KeyValueStorage } from "@twotide/sync";

import type { AppLockService } from "./appLockService";
import type { DeviceService } from "./deviceService";
import type { FileService } from "./fileService";
import type { HttpClient } from "./httpClient";
import type { IdentityService } from "./identityService";
import type { NotificationService } from "./notificationService";
import type { PurchaseService } from "./purchaseService";
import type { TokenStore } from "./tokenStore";

/** Everything that touches the outside of the app. An entry point passes it to `<App>`. */
export type AppServices = {
  http: HttpClient;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  clock: DeviceClock;
  device: DeviceService;
  notifications: NotificationService;
  identity: IdentityService;
  files: FileService;
  appLock: AppLockService;
  /** Without it, the paywall reports the store as unavailable. */
  purchases?: PurchaseService;
  /** Without it, the app registers no push token. */
  getPushToken?: () => Promise<string>;
};
