import type {
  OAuthProvider,
  OAuthRequest,
  ProvidersResponse,
  PurchaseReceipt,
} from "@twotide/contracts";
import type { Clock } from "@twotide/domain";
import type { Logger } from "pino";

import type { SubscriptionTerm } from "./feature/subscription/subscriptionRepository";
import type { Repositories, RunTransaction } from "./infra/database/repositories";

export type Mail = { to: string; subject: string; text: string };
export type MailSender = { sendMail: (mail: Mail) => Promise<void> };

export type PushSender = {
  sendNotification: (token: string, title: string, body: string) => Promise<void>;
};

type VerifiedPurchase = SubscriptionTerm & {
  /** Stays the same across renewals. */
  storeSubscriptionId: string;
};

export type PurchaseVerifier = {
  /** Resolves to `null` for an invalid receipt. Rejects when the store is unreachable. */
  verifyReceipt: (receipt: PurchaseReceipt) => Promise<VerifiedPurchase | null>;
};

export type VerifiedIdentity = {
  subject: string;
  /** Lowercase. `null` unless the provider vouches for the address. */
  email: string | null;
  clientId: string;
  refreshToken: string | null;
};

export type IdentityProvider<Provider extends OAuthProvider> = {
  clientIds: ProvidersResponse[Provider];
  /** Resolves to `null` for invalid credentials. Rejects when the provider is unreachable. */
  verifyIdentity: (
    request: Extract<OAuthRequest, { provider: Provider }>,
    nonceHash: string,
  ) => Promise<VerifiedIdentity | null>;
  revokeToken?: (clientId: string, refreshToken: string) => Promise<void>;
};

/** An absent provider is off. */
export type IdentityProviders = { [Provider in OAuthProvider]?: IdentityProvider<Provider> };

export type AppSettings = {
  /** The key for the stored hashes of email codes, email addresses and IP addresses. */
  authSecret: string;
  /** The number of reverse proxies that append to `X-Forwarded-For`. 0 ignores the header. */
  trustedProxyCount: number;
  /** The hourly request limit of one IP address on each sign-in route and on `POST /link/join`. */
  hourlyLimitPerIp: number;
};

export type AppDependencies = {
  repositories: Repositories;
  runTransaction: RunTransaction;
  clock: Clock;
  logger: Logger;
  mailSender: MailSender;
  pushSender?: PushSender;
  purchaseVerifier?: PurchaseVerifier;
  identityProviders: IdentityProviders;
  settings: AppSettings;
};
