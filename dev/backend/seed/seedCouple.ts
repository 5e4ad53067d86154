import { randomUUID } from "node:crypto";

import {
  addDays,
  getDateInTimeZone,
  getDayOfMonth,
  HOUR_MS,
  MINUTE_MS,
  type OpenerId,
  type SuggestionId,
} from "@twotide/domain";

import { type Couple, linkCouple } from "../users/createUserFactory";
import type { UserClient } from "../users/userClient";
import { COUPLE_HISTORY_DAY_COUNT, generateCoupleHistory } from "./generateCoupleHistory";
import type { ScenarioContext } from "./scenarioContext";

const DAYS_SINCE_LINKING = 200;
const DONE_SUGGESTION_ID: SuggestionId = "stockFavoriteSnack";

const ANNIVERSARIES = [
  { dayOffset: 3, title: "The day we met" },
  { dayOffset: 47, title: "Moved in together" },
  { dayOffset: -90, title: "First trip to the coast" },
];

const PARTNER_NOTES = [
  { dayOffset: 3, text: "Anniversary. Book the noodle place by the river, window table." },
  { dayOffset: 4, text: "Restock ginger tea and dark chocolate." },
  { dayOffset: -21, text: "Dim lights helped more than anything I said." },
  { dayOffset: -37, text: "Would rather walk than see a film when anxious." },
];

async function sendMessage(sender: UserClient, text: string, openerId?: OpenerId): Promise<string> {
  const { id } = await sender.sendMessage({ id: randomUUID(), text, openerId });
  return id;
}

/** Returns the longest interval at which `eventCount` events fit between midnight and now. */
function getEventIntervalMs({ now, today, timeZone }: ScenarioContext, eventCount: number): number {
  const intervalMs = [HOUR_MS, MINUTE_MS].find(
    (durationMs) =>
      getDateInTimeZone(new Date(now.getTime() - eventCount * durationMs), timeZone) === today,
  );
  return intervalMs ?? 0;
}

/** Leaves the partner's last message unread. */
async function seedThread(context: ScenarioContext, { tracker, partner }: Couple): Promise<void> {
  context.setDaysAgo(1);
  await sendMessage(partner, "Can I pick anything up?", "needAnything");
  await sendMessage(tracker, "Ginger tea, if they have it");

  const intervalMs = getEventIntervalMs(context, 3);
  context.setTimeAgo(3 * intervalMs);
  await partner.markCoachingDone({ id: randomUUID(), suggestionId: DONE_SUGGESTION_ID });

  context.setTimeAgo(2 * intervalMs);
  const lastReadId = await sendMessage(tracker, "That helped so much", "thatHelped");
  await tracker.markMessagesRead(lastReadId);
  await partner.markMessagesRead(lastReadId);

  context.setTimeAgo(intervalMs);
  await sendMessage(partner, "Dinner is on me tonight", "dinnerIsOnMe");
}

export async function seedCouple(context: ScenarioContext): Promise<Couple> {
  context.setDaysAgo(COUPLE_HISTORY_DAY_COUNT);
  const tracker = await context.signUpUser("tracker");

  context.setDaysAgo(DAYS_SINCE_LINKING);
  const partner = await context.signUpUser("partner");
  await tracker.submitReceipt({ store: "appStore", receipt: `dev:yearly:active:${randomUUID()}` });
  await linkCouple({ tracker, partner });
  await seedThread(context, { tracker, partner });

  context.setDaysAgo(0);
  await tracker.putHistory(generateCoupleHistory(context.today));
  for (const { dayOffset, title } of ANNIVERSARIES) {
    const date = addDays(context.today, dayOffset);
    const month = new Date(date).getUTCMonth() + 1;
    await tracker.putAnniversary({ id: randomUUID(), month, day: getDayOfMonth(date), title });
  }
  for (const { dayOffset, text } of PARTNER_NOTES) {
    await partner.createPartnerNote({
      id: randomUUID(),
      date: addDays(context.today, dayOffset),
      text,
    });
  }
  return { tracker, partner };
}
