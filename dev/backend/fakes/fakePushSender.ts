import type { PushSender } from "@twotide/backend/dependencies";

import type { PushNotification } from "../devSchemas";

export type FakePushSender = PushSender & { sentNotifications: PushNotification[] };

export function createFakePushSender(): FakePushSender {
  const sentNotifications: PushNotification[] = [];

  return {
    sentNotifications,
    async sendNotification(token, title, body) {
      sentNotifications.push({ token, title, body });
    },
  };
}
