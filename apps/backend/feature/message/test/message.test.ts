import { randomUUID } from "node:crypto";

import { it, NOW } from "@twotide/dev-backend/testing/serverTest";
import { expect, vi } from "vitest";

import { expectRefusal } from "../../../test/expectRefusal";

const MESSAGE = { id: randomUUID(), text: "Thinking of you", openerId: "thinkingOfYou" };

it("shows a message with its sender and opener to the other person", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple();

  await partner.sendMessage(MESSAGE);

  expect((await tracker.getMessages()).messages).toEqual([
    { ...MESSAGE, senderId: partner.user.id, sentAt: NOW },
  ]);
});

it("refuses text over 300 characters", async ({ server }) => {
  const { partner } = await server.createLinkedCouple();

  await expectRefusal(
    partner.sendMessage({ ...MESSAGE, text: "a".repeat(301) }),
    "invalid_request",
    "text",
  );
});

it("stores and announces a retried message once", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple();
  await tracker.putPushToken("push-token");

  await Promise.all([partner.sendMessage(MESSAGE), partner.sendMessage(MESSAGE)]);

  expect((await tracker.getMessages()).messages).toHaveLength(1);
  expect(server.fakes.pushSender.sentNotifications).toHaveLength(1);
});

it("refuses the ID of the other person's message", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple();
  await partner.sendMessage(MESSAGE);

  await expectRefusal(tracker.sendMessage(MESSAGE), "id_conflict");
});

it("keeps two couples' messages with the same ID apart", async ({ server }) => {
  const { partner } = await server.createLinkedCouple();
  const otherCouple = await server.createLinkedCouple();
  await partner.sendMessage(MESSAGE);

  const otherMessage = await otherCouple.partner.sendMessage({ id: MESSAGE.id, text: "Other" });

  expect(otherMessage.text).toBe("Other");
  expect((await partner.getMessages()).messages).toMatchObject([MESSAGE]);
});

it("pages through messages of the same instant, newest first", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple();
  const ids = Array.from({ length: 55 }, () => randomUUID());
  for (const id of ids) await partner.sendMessage({ id, text: "Hello" });

  const firstPage = await tracker.getMessages();
  const secondPage = await tracker.getMessages(firstPage.messages.at(-1)?.id);

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect([...firstPage.messages, ...secondPage.messages].map(({ id }) => id)).toEqual(
    ids.reverse(),
  );
});

it("counts only the other person's messages after the last one read", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple();
  await partner.sendMessage({ id: randomUUID(), text: "Earlier" });
  await partner.sendMessage(MESSAGE);
  await partner.sendMessage({ id: randomUUID(), text: "Later" });
  await tracker.sendMessage({ id: randomUUID(), text: "Reply" });

  await tracker.markMessagesRead(MESSAGE.id);

  expect((await tracker.getMessages()).unreadCount).toBe(1);
});

it("sends a generic push in the recipient's language", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple({ tracker: { language: "es" } });
  await tracker.putPushToken("push-token");

  await partner.sendMessage(MESSAGE);

  expect(server.fakes.pushSender.sentNotifications).toEqual([
    { token: "push-token", title: "Twotide", body: "Tienes un mensaje nuevo" },
  ]);
});

it("sends no push after the recipient signs out", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple();
  await tracker.putPushToken("push-token");
  await tracker.signOut();

  await partner.sendMessage(MESSAGE);

  expect(server.fakes.pushSender.sentNotifications).toEqual([]);
});

it.for([
  { fault: "fails", sendNotification: () => Promise.reject(new Error("Unreachable")) },
  { fault: "never answers", sendNotification: () => new Promise<void>(() => {}) },
])("delivers the message when the push sender $fault", async ({ sendNotification }, { server }) => {
  const { tracker, partner } = await server.createLinkedCouple();
  await tracker.putPushToken("push-token");
  vi.spyOn(server.fakes.pushSender, "sendNotification").mockImplementation(sendNotification);

  await partner.sendMessage(MESSAGE);

  expect((await tracker.getMessages()).messages).toMatchObject([MESSAGE]);
});
