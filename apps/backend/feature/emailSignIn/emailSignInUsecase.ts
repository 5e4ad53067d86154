import { randomInt, randomUUID } from "node:crypto";

import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  EMAIL_CODE_MAX_ATTEMPTS,
  EMAIL_RESEND_COOLDOWN_SECONDS,
  type EmailStartRequest,
  type EmailVerifyRequest,
  type SessionResponse,
} from "@twotide/contracts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@twotide/domain";

import { AppError, callExternalService } from "../../appError";
import type { AppDependencies, Mail } from "../../dependencies";
import { hashWithSecret } from "../../infra/crypto";
import { translations } from "../../infra/translations";
import { consumeRateLimit, limitFailures, type RateLimit } from "../rateLimit/rateLimitUsecase";
import { createSession } from "../session/sessionUsecase";

const FAILURE_LIMIT: RateLimit = { name: "emailCodeFailures", maxCount: 10, windowMs: DAY_MS };
const SEND_LIMITS: RateLimit[] = [
  { name: "emailCodeCooldown", maxCount: 1, windowMs: EMAIL_RESEND_COOLDOWN_SECONDS * 1000 },
  { name: "unusedEmailCodes", maxCount: 20, windowMs: HOUR_MS },
];

function buildCodeMail({ email, language }: EmailStartRequest, code: string): Mail {
  const t = translations.getFixedT(language, "email");
  return {
    to: email,
    subject: t("signIn.subject"),
    text: t("signIn.body", { code, minutes: EMAIL_CODE_LIFETIME_MINUTES }),
  };
}

async function refundSendLimits(
  { repositories }: AppDependencies,
  emailHash: string,
): Promise<void> {
  for (const { name } of SEND_LIMITS) {
    await repositories.rateLimit.decrementCounter(emailHash, name);
  }
}

/** Never reads the accounts, so neither the answer nor its timing shows whether one exists. */
export async function sendEmailCode(
  dependencies: AppDependencies,
  request: EmailStartRequest,
): Promise<void> {
  const { repositories, clock, mailSender, settings } = dependencies;
  const emailHash = hashWithSecret(settings.authSecret, request.email);
  for (const sendLimit of SEND_LIMITS) await consumeRateLimit(dependencies, sendLimit, emailHash);

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, "0");
  await repositories.emailCode.saveCode({
    emailHash,
    codeHash: hashWithSecret(settings.authSecret, emailHash + code),
    attemptCount: 0,
    expiresAt: new Date(clock.getNow().getTime() + EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS),
  });

  try {
    await callExternalService("mail server", () =>
      mailSender.sendMail(buildCodeMail(request, code)),
    );
  } catch (error) {
    await refundSendLimits(dependencies, emailHash);
    throw error;
  }
}

async function redeemCode(
  { repositories, clock, settings }: AppDependencies,
  emailHash: string,
  code: string,
): Promise<void> {
  const storedCode = await repositories.emailCode.incrementAttemptCount(emailHash);
  const isValid =
    storedCode?.codeHash === hashWithSecret(settings.authSecret, emailHash + code) &&
    storedCode.attemptCount <= EMAIL_CODE_MAX_ATTEMPTS &&
    storedCode.expiresAt > clock.getNow();
  // Of concurrent requests with the right code, only one deletes the row.
  const isRedeemed = isValid && (await repositories.emailCode.deleteCode(emailHash));
  if (!isRedeemed) throw new AppError("invalid_code", "code: invalid or expired");
}

export async function verifyEmailCode(
  dependencies: AppDependencies,
  { email, code }: EmailVerifyRequest,
): Promise<SessionResponse> {
  const { repositories, clock, settings } = dependencies;
  const emailHash = hashWithSecret(settings.authSecret, email);
  await limitFailures(dependencies, FAILURE_LIMIT, emailHash, () =>
    redeemCode(dependencies, emailHash, code),
  );
  await refundSendLimits(dependencies, emailHash);

  const account = await repositories.account.findOrInsertAccount({
    id: randomUUID(),
    email,
    createdAt: clock.getNow(),
  });
  return createSession(dependencies, account.id);
}
