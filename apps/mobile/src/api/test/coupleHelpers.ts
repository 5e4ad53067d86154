import { randomUUID } from "node:crypto";

import { ApiError } from "@twotide/contracts";

import { createAccounts, putDayLogs, TODAY } from "../../../test/testApi";

/** Creates Mina and Jun, linked today, with `todayLog` as Mina's log. */
export async function createCouple(todayLog) {
  const couple = await createAccounts("newCouple");
  if (todayLog) await putDayLogs(couple.tracker, { [TODAY]: todayLog });
  return couple;
}

export function postMessage(sender, text, openerId) {
  return sender.api.sendMessage({ id: randomUUID(), text, openerId });
}

export function postCoachingRecord(partner, suggestionId) {
  return partner.api.markCoachingDone({ id: randomUUID(), suggestionId });
}

export async function getSharedDay(partner) {
  return (await partner.api.getSharedToday()).sharedDay;
}

/** The next request to `route` reaches the server, and the phone goes offline before the response. */
export function dropNextResponse(phone, route) {
  const stopIntercepting = phone.interceptRequests(route, async (forwardRequest) => {
    stopIntercepting();
    const response = forwardRequest();
    phone.isOnline = false;
    await response;
    throw new ApiError(null);
  });
}

/** Requests to `route` get no response until the returned function is called. */
export function failRequests(phone, route) {
  return phone.interceptRequests(route, () => Promise.reject(new ApiError(null)));
}
