import type { QueryKey } from "@tanstack/react-query";

/** The prefix of everything that the server serves through a link. */
export const LINK_DATA_KEY = ["linkData"] as const;

/** The prefix of what the user wrote to the linked person and has not sent. */
export const UNSENT_DATA_KEY = ["unsentData"] as const;

export const LINK_CODE_KEY = ["linkCode"] as const;

export type LinkDataName = "sharedToday" | "messages" | "coachingRecords";
export type UnsentDataName = "draft" | "messages";

/** Matches `name`, or all link data, of any link. */
export function getLinkDataPrefix(name?: LinkDataName): QueryKey {
  return name ? [...LINK_DATA_KEY, name] : LINK_DATA_KEY;
}

export function getLinkDataKey(name: LinkDataName, linkId: string | null): QueryKey {
  return [...LINK_DATA_KEY, name, linkId];
}

export function getUnsentDataKey(name: UnsentDataName, linkId: string): QueryKey {
  return [...UNSENT_DATA_KEY, name, linkId];
}
