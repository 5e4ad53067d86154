import { Hono } from "hono";

import { AppError } from "./appError";
import type { AppDependencies } from "./dependencies";
import { createAccountRoute } from "./feature/account/accountRoute";
import { createAnniversaryRoute } from "./feature/anniversary/anniversaryRoute";
import { createCoachingRoute } from "./feature/coaching/coachingRoute";
import { createCycleSettingsRoute } from "./feature/cycleSettings/cycleSettingsRoute";
import { createDayLogRoute } from "./feature/dayLog/dayLogRoute";
import { createEmailSignInRoute } from "./feature/emailSignIn/emailSignInRoute";
import { createHealthRoute } from "./feature/health/healthRoute";
import { createLinkRoute } from "./feature/link/linkRoute";
import { createMessageRoute } from "./feature/message/messageRoute";
import { createOAuthRoute } from "./feature/oauth/oauthRoute";
import { createPartnerNoteRoute } from "./feature/partnerNote/partnerNoteRoute";
import { createSessionRoute } from "./feature/session/sessionRoute";
import { createSharingRoute } from "./feature/sharing/sharingRoute";
import { createSubscriptionRoute } from "./feature/subscription/subscriptionRoute";
import { limitBodySize } from "./middleware/bodySizeLimit";
import { handleError } from "./middleware/errorHandler";
import { logRequests } from "./middleware/requestLogger";

const ROUTE_FACTORIES = [
  createHealthRoute,
  createEmailSignInRoute,
  createOAuthRoute,
  createSessionRoute,
  createAccountRoute,
  createSubscriptionRoute,
  createDayLogRoute,
  createCycleSettingsRoute,
  createAnniversaryRoute,
  createSharingRoute,
  createLinkRoute,
  createMessageRoute,
  createCoachingRoute,
  createPartnerNoteRoute,
];

export function createApp(dependencies: AppDependencies): Hono {
  const app = new Hono();

  app.use(logRequests(dependencies.logger));
  app.use((context, next) => {
    // React Native would otherwise keep responses in its HTTP cache on disk.
    context.header("Cache-Control", "no-store");
    return next();
  });
  app.on(["POST", "PUT", "PATCH"], "*", limitBodySize());

  for (const createRoute of ROUTE_FACTORIES) app.route("/", createRoute(dependencies));

  app.notFound((context) => handleError(new AppError("not_found", "No such route"), context));
  app.onError(handleError);
  return app;
}
