import { addDays, MAX_NOTES_LENGTH, SYMPTOM_IDS } from "@twotide/domain";

import { NOW, TODAY } from "../support/appDriver";
import { putDayLogs, test } from "../support/fixtures";

async function scrollToText(app, text) {
  await app.getText(text).evaluate((element) => element.scrollIntoView({ block: "center" }));
}

test("day log @main", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("newCouple");
  await putDayLogs(tracker, {
    [addDays(TODAY, -3)]: { mood: "good" },
    [addDays(TODAY, -1)]: { periodFlag: "start" },
    [TODAY]: {
      periodFlag: "ongoing",
      flow: "medium",
      mood: "drained",
      symptoms: { cramps: "severe" },
      sleepHours: 6.5,
      sleepQuality: 3,
      cravings: ["chocolate"],
      exercised: true,
      exerciseType: "yoga",
      gyn: { itching: true, sawDoctor: true },
      notes: "Heat pad helped. Left work an hour early.",
    },
  });
  await app.launchApp(tracker, { deviceSettings: { areHeartsShown: true } });
  await app.getText(t("records:moods.drained")).click();
  await app.getText(t("dayLog:saved")).waitFor();
  await app.captureScreen("day-log-top");

  await app.pressControl("checkbox", t("records:symptoms.backPain"));
  await app.captureScreen("day-log-filled", { isFullHeight: true });
});

test("day log without a partner", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await app.launchApp(tracker);
  await app.getText(t("home:summary.promptTitle")).click();
  await app.getText(t("dayLog:sleep.noHours")).waitFor();
  await app.captureScreen("day-log-empty", { isFullHeight: true });

  await app.pressControl("radio", t("records:exerciseTypes.custom"));
  await app.pressButton(t("dayLog:cravings.addLabel"));
  await app.typeText(t("dayLog:cravings.field"), "Tteokbokki");
  await scrollToText(app, t("records:categories.exercise"));
  await app.captureScreen("day-log-typing");

  await app.page.getByRole("button", { name: t("dayLog:changeDate", { date: "" }) }).click();
  await app.getText(t("dayLog:pickDate")).waitFor();
  await app.captureScreen("day-log-date-picker");
});

test("day log on an assumed period day", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await putDayLogs(tracker, { [addDays(TODAY, -2)]: { periodFlag: "start" } });
  await app.launchApp(tracker);
  await app.getText(t("home:ring.period.assumedOverline")).waitFor();
  await app.captureScreen("home-assumed");

  await app.getText(t("home:summary.promptTitle")).click();
  await app.getText(t("dayLog:period.assumed")).waitFor();
  await app.captureScreen("day-log-assumed");
});

test("day log with very long content", async ({ app, createAccounts, t }) => {
  const { tracker, partner } = await createAccounts("newCouple");
  await tracker.api.updateProfile({ displayName: "María de los Ángeles Guadalupe" });
  await partner.api.updateProfile({ displayName: "Maximiliano Alejandro Bartolomé" });
  await putDayLogs(tracker, {
    [TODAY]: {
      mood: "overwhelmed",
      symptoms: Object.fromEntries(SYMPTOM_IDS.map((symptomId) => [symptomId, "moderate"])),
      cravings: ["salty", "Pickles", "Cold noodles with extra chili and sesame"],
      exercised: true,
      exerciseType: "custom",
      exerciseCustom: "A long walk along the river with the dog",
      notes: "".padEnd(MAX_NOTES_LENGTH, "Heat pad helped. Left work an hour early. "),
    },
  });
  await app.launchApp(tracker);
  await app.getText(t("records:moods.overwhelmed")).waitFor();
  await app.captureScreen("home-long", { isFullHeight: true });

  await app.getText(t("records:moods.overwhelmed")).click();
  await app.getText(t("dayLog:saved")).waitFor();
  await app.captureScreen("day-log-long", { isFullHeight: true });
});

test("day log with a conflict, then a storage failure", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("newCouple");
  for (const notes of ["Heat pad helped.", "Left work an hour early and slept."]) {
    await tracker.api.putDayLog(TODAY, {
      changedFields: { notes },
      replacedText: { notes: "" },
      editedAt: NOW,
      recordsEpoch: 0,
    });
  }
  await app.launchApp(tracker);
  await app.getText(t("home:summary.title")).click();
  await scrollToText(app, t("dayLog:conflict.title"));
  await app.captureScreen("day-log-conflict");

  await app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Storage is full");
    };
  });
  await app.pressControl("radio", t("records:moods.anxious"));
  await scrollToText(app, t("common:errors.storage"));
  await app.captureScreen("day-log-not-saved");
});
