import { screen, waitFor } from "@testing-library/react-native";
import { listSuggestions } from "@twotide/domain";
import { createI18n } from "@twotide/i18n";

import { launchSignedIn, pressButton } from "../../../../test/launchApp";
import { putDayLogs, TODAY } from "../../../../test/testApi";
import {
  createCouple,
  dropNextResponse,
  postCoachingRecord,
} from "../../../api/test/coupleHelpers";

const CRAMPS = { symptoms: { cramps: "severe" } };
const ANY_DAY_IDS = listSuggestions({ sharedDay: null, date: TODAY });
const CRAMPS_IDS = listSuggestions({ sharedDay: CRAMPS, date: TODAY });

function getTitle(suggestionId) {
  return createI18n("en").t(`coaching:suggestions.${suggestionId}.title`);
}

async function launchPartner(todayLog) {
  const couple = await createCouple(todayLog);
  const phone = await launchSignedIn(couple.partner);
  await screen.findByText("I did this");
  return { ...couple, phone };
}

describe("the suggestion", () => {
  it("addresses the shared symptom", async () => {
    await launchPartner(CRAMPS);

    expect(screen.getByText(getTitle(CRAMPS_IDS[0]))).toBeOnTheScreen();
  });

  it("is replaced by the next one on Another idea", async () => {
    await launchPartner(CRAMPS);

    await pressButton("Another idea");

    expect(screen.getByText(getTitle(CRAMPS_IDS[1]))).toBeOnTheScreen();
  });

  it("follows a newly shared symptom, also after Another idea", async () => {
    const { tracker, phone } = await launchPartner();
    await pressButton("Another idea");

    await putDayLogs(tracker, { [TODAY]: CRAMPS });
    await phone.resumeApp();

    expect(await screen.findByText(getTitle(CRAMPS_IDS[0]))).toBeOnTheScreen();
  });

  it("shows as done when today's record names it", async () => {
    const { partner } = await createCouple();
    await postCoachingRecord(partner, ANY_DAY_IDS[0]);

    await launchSignedIn(partner);

    expect(await screen.findByText("Mina will see it")).toBeOnTheScreen();
  });
});

describe("I did this", () => {
  it("shows as done before the server responds", async () => {
    const { phone } = await launchPartner();
    phone.pauseRequests("POST /coaching/done");

    await pressButton("I did this");

    expect(await screen.findByText("Done")).toBeOnTheScreen();
  });

  it("plays a haptic", async () => {
    const { phone } = await launchPartner();

    await pressButton("I did this");

    expect(phone.services.device.playHaptic).toHaveBeenCalledTimes(1);
  });

  it("is offered again for the next suggestion", async () => {
    await launchPartner();
    await pressButton("I did this");
    await screen.findByText("Done");

    await pressButton("Another idea");

    expect(await screen.findByText("I did this")).toBeOnTheScreen();
  });

  it("says when it was not sent", async () => {
    const { phone } = await launchPartner();
    phone.isOnline = false;

    await pressButton("I did this");

    expect(await screen.findByText("Not sent")).toBeOnTheScreen();
  });

  it("repeats its ID in a retry after a lost response", async () => {
    const { phone } = await launchPartner();
    const listSentRecords = () =>
      phone.requests.filter(({ path, body }) => path === "/coaching/done" && body);
    phone.pauseRequests("GET /coaching/done");
    dropNextResponse(phone, "POST /coaching/done");
    await pressButton("I did this");
    await screen.findByText("Not sent");
    const [firstRequest] = listSentRecords();
    phone.isOnline = true;

    await pressButton("I did this");

    await waitFor(() => expect(listSentRecords()).toEqual([firstRequest, firstRequest]));
  });
});
