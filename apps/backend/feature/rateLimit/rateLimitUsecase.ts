import { AppError } from "../../appError";
import type { AppDependencies } from "../../dependencies";

export type RateLimit = { name: string; maxCount: number; windowMs: number };

/** Counts one attempt by `subject`, and throws `rate_limited` past `maxCount`. */
export async function consumeRateLimit(
  { repositories, clock }: AppDependencies,
  { name, maxCount, windowMs }: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.getNow();
  const expiresAt = new Date(now.getTime() + windowMs);
  const counter = await repositories.rateLimit.incrementCounter({ subject, name, expiresAt }, now);
  if (counter.count <= maxCount) return;

  // A refused attempt is not counted, so that a later refund frees a slot.
  await repositories.rateLimit.decrementCounter(subject, name);
  const retryAfterSeconds = Math.ceil((counter.expiresAt.getTime() - now.getTime()) / 1000);
  throw new AppError("rate_limited", `Exceeded the limit of ${maxCount} for ${name}`, {
    details: { retryAfterSeconds },
  });
}

/**
 * Runs `attempt` under a limit that only its rejections use up. The attempt is counted first and
 * refunded on success, so concurrent guesses cannot exceed the limit.
 */
export async function limitFailures<Result>(
  dependencies: AppDependencies,
  rateLimit: RateLimit,
  subject: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await consumeRateLimit(dependencies, rateLimit, subject);
  const result = await attempt();
  await dependencies.repositories.rateLimit.decrementCounter(subject, rateLimit.name);
  return result;
}
