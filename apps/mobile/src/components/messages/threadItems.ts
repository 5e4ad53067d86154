import type { CoachingDone, Message } from "@twotide/contracts";
import { getDateInTimeZone, type LocalDate, MINUTE_MS } from "@twotide/domain";

import type { MessageHistory } from "./messageHistory";

/** A sender's messages that are at most this far apart share one time label. */
const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export type MessageItem = {
  kind: "message";
  id: string;
  message: Message;
  status: "sent" | "sending" | "failed";
  isLastOfGroup: boolean;
};

export type ThreadItem =
  | MessageItem
  | { kind: "coachingRecord"; id: string; record: CoachingDone }
  | { kind: "day"; id: LocalDate };

type ThreadEvent = Message | CoachingDone;

function isMessage(event: ThreadEvent): event is Message {
  return "senderId" in event;
}

function getEventTimeMs(event: ThreadEvent): number {
  return Date.parse(isMessage(event) ? event.sentAt : event.doneAt);
}

function createEventItem(event: ThreadEvent, newerEvent: ThreadEvent | undefined): ThreadItem {
  if (!isMessage(event)) return { kind: "coachingRecord", id: event.id, record: event };
  const isGroupContinued =
    newerEvent !== undefined &&
    isMessage(newerEvent) &&
    newerEvent.senderId === event.senderId &&
    getEventTimeMs(newerEvent) - getEventTimeMs(event) <= GROUP_INTERVAL_MS;
  return {
    kind: "message",
    id: event.id,
    message: event,
    status: "sent",
    isLastOfGroup: !isGroupContinued,
  };
}

/** Returns the rows of an inverted list: newest first, with each day's label after its rows. */
export function listThreadItems(
  { messages, hasMore }: MessageHistory,
  records: CoachingDone[],
  timeZone: string,
): ThreadItem[] {
  // A record older than the loaded messages appears with the page that surrounds it.
  const oldestMessage = messages.at(-1);
  const earliestTimeMs = hasMore && oldestMessage ? getEventTimeMs(oldestMessage) : 0;
  const events = [
    ...messages,
    ...records.filter((record) => getEventTimeMs(record) >= earliestTimeMs),
  ];
  events.sort((left, right) => getEventTimeMs(right) - getEventTimeMs(left));
  const dates = events.map((event) => getDateInTimeZone(new Date(getEventTimeMs(event)), timeZone));

  return events.flatMap((event, index): ThreadItem[] => {
    const item = createEventItem(event, events[index - 1]);
    const date = dates[index];
    return date && date !== dates[index + 1] ? [item, { kind: "day", id: date }] : [item];
  });
}
