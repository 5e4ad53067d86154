import {
  type AccountRepository,
  createAccountRepository,
} from "../../feature/account/accountRepository";
import {
  type AnniversaryRepository,
  createAnniversaryRepository,
} from "../../feature/anniversary/anniversaryRepository";
import {
  type CoachingRepository,
  createCoachingRepository,
} from "../../feature/coaching/coachingRepository";
import {
  createDayLogRepository,
  type DayLogRepository,
} from "../../feature/dayLog/dayLogRepository";
import {
  createEmailCodeRepository,
  type EmailCodeRepository,
} from "../../feature/emailSignIn/emailCodeRepository";
import {
  createHealthRepository,
  type HealthRepository,
} from "../../feature/health/healthRepository";
import { createLinkRepository, type LinkRepository } from "../../feature/link/linkRepository";
import {
  createMessageRepository,
  type MessageRepository,
} from "../../feature/message/messageRepository";
import { createOAuthRepository, type OAuthRepository } from "../../feature/oauth/oauthRepository";
import {
  createPartnerNoteRepository,
  type PartnerNoteRepository,
} from "../../feature/partnerNote/partnerNoteRepository";
import {
  createRateLimitRepository,
  type RateLimitRepository,
} from "../../feature/rateLimit/rateLimitRepository";
import {
  createSessionRepository,
  type SessionRepository,
} from "../../feature/session/sessionRepository";
import {
  createSharedDayRepository,
  type SharedDayRepository,
} from "../../feature/sharing/sharedDayRepository";
import {
  createSubscriptionRepository,
  type SubscriptionRepository,
} from "../../feature/subscription/subscriptionRepository";
import {
  createHistoryRepository,
  type HistoryRepository,
} from "../../feature/tracker/historyRepository";
import {
  createPatternAlertRepository,
  type PatternAlertRepository,
} from "../../feature/tracker/patternAlertRepository";
import {
  createTrackerRepository,
  type TrackerRepository,
} from "../../feature/tracker/trackerRepository";
import type { QueryExecutor } from "./queryExecutor";

export type Repositories = {
  account: AccountRepository;
  anniversary: AnniversaryRepository;
  coaching: CoachingRepository;
  dayLog: DayLogRepository;
  emailCode: EmailCodeRepository;
  health: HealthRepository;
  history: HistoryRepository;
  link: LinkRepository;
  message: MessageRepository;
  oauth: OAuthRepository;
  partnerNote: PartnerNoteRepository;
  patternAlert: PatternAlertRepository;
  rateLimit: RateLimitRepository;
  session: SessionRepository;
  sharedDay: SharedDayRepository;
  subscription: SubscriptionRepository;
  tracker: TrackerRepository;
};

/**
 * Commits when `operation` resolves and rolls back when it rejects. `operation` must use only the
 * repositories that it receives, and must not start another transaction.
 */
export type RunTransaction = <Result>(
  operation: (repositories: Repositories) => Promise<Result>,
) => Promise<Result>;

export function createRepositories(database: QueryExecutor): Repositories {
  return {
    account: createAccountRepository(database),
    anniversary: createAnniversaryRepository(database),
    coaching: createCoachingRepository(database),
    dayLog: createDayLogRepository(database),
    emailCode: createEmailCodeRepository(database),
    health: createHealthRepository(database),
    history: createHistoryRepository(database),
    link: createLinkRepository(database),
    message: createMessageRepository(database),
    oauth: createOAuthRepository(database),
    partnerNote: createPartnerNoteRepository(database),
    patternAlert: createPatternAlertRepository(database),
    rateLimit: createRateLimitRepository(database),
    session: createSessionRepository(database),
    sharedDay: createSharedDayRepository(database),
    subscription: createSubscriptionRepository(database),
    tracker: createTrackerRepository(database),
  };
}
