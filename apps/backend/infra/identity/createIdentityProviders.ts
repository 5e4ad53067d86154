import { OAUTH_CALLBACK_PATH } from "@twotide/contracts";
import type { Clock } from "@twotide/domain";

import type { ServerConfig } from "../../config";
import type { IdentityProviders } from "../../dependencies";
import { createAppleProvider } from "./appleProvider";
import { createGoogleProvider } from "./googleProvider";
import type { ClientIds } from "./openIdClient";

function toClientIds(iosClientId?: string, webClientId?: string): ClientIds | null {
  if (!iosClientId && !webClientId) return null;
  return { iosClientId: iosClientId ?? null, webClientId: webClientId ?? null };
}

function configureApple(config: ServerConfig, clock: Clock): IdentityProviders["apple"] {
  const clientIds = toClientIds(config.APPLE_IOS_CLIENT_ID, config.APPLE_WEB_CLIENT_ID);
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: privateKey } = config;
  if (!clientIds || !teamId || !keyId || !privateKey) return undefined;
  const webRedirectUri = config.PUBLIC_URL?.replace(/\/$/, "").concat(OAUTH_CALLBACK_PATH);
  return createAppleProvider({ clientIds, teamId, keyId, privateKey, webRedirectUri, clock });
}

function configureGoogle(config: ServerConfig, clock: Clock): IdentityProviders["google"] {
  const clientIds = toClientIds(config.GOOGLE_IOS_CLIENT_ID, config.GOOGLE_WEB_CLIENT_ID);
  if (!clientIds) return undefined;
  return createGoogleProvider({
    clientIds,
    webClientSecret: config.GOOGLE_WEB_CLIENT_SECRET,
    clock,
  });
}

export function createIdentityProviders(config: ServerConfig, clock: Clock): IdentityProviders {
  return { apple: configureApple(config, clock), google: configureGoogle(config, clock) };
}
