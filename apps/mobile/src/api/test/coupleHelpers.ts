import { randomUUID } from "node:crypto";

import { waitFor } from "@testing-library/react-native";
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

export async function resumeApp(phone) {
  await phone.setAppState("background");
  await phone.setAppState("active");
}

export function getStoredText(phone) {
  return [...phone.storedValues.values()].join();
}

export function waitUntilStored(phone, text) {
  return waitFor(() => expect(getStoredText(phone)).toContain(text));
}

/** The next POST to `path` reaches the server, and the phone goes offline before the response. */
export function dropNextResponse(phone, path) {
  const { http } = phone.services;
  const { sendRequest } = http;
  http.sendRequest = async (request, token) => {
    const response = await sendRequest(request, token);
    if (request.method !== "POST" || request.path !== path) return response;
    http.sendRequest = sendRequest;
    phone.isOnline = false;
    throw new ApiError(null);
  };
}
