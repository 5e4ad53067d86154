import { createApp } from "@twotide/backend/app";
import type { AppDependencies } from "@twotide/backend/dependencies";
import { type ApiClient, createApiClient } from "@twotide/contracts";

import { createFetchTransport } from "../fetchTransport";
import { createUserFactory, type ServerAccess, type UserFactory } from "./createUserFactory";
import { signInWithoutCode } from "./signInWithoutCode";

export type InProcessApi = UserFactory &
  ServerAccess & {
    app: ReturnType<typeof createApp>;
    /** Omit `token` for a signed-out client. */
    createClient: (token?: string) => ApiClient;
  };

/** The real app, with clients that call it through `app.request`. */
export function createInProcessApi(dependencies: AppDependencies): InProcessApi {
  const app = createApp(dependencies);
  const access: ServerAccess = {
    signIn: (email) => signInWithoutCode(dependencies, email),
    createTransport: (token) => createFetchTransport(app.request, token),
    clock: dependencies.clock,
  };

  return {
    ...access,
    ...createUserFactory(access),
    app,
    createClient: (token) => createApiClient(access.createTransport(token)),
  };
}
