import { listThreadItems } from "../threadItems";

function createMessage(id, sentAt = "2027-03-24T12:00:00Z") {
  return { id, senderId: "sender", text: id, openerId: null, sentAt };
}

function listIds(items) {
  return items.map(({ id }) => id);
}

describe("listThreadItems", () => {
  const messages = [
    createMessage("evening", "2027-03-24T16:00:00Z"),
    createMessage("noon", "2027-03-24T12:00:00Z"),
  ];

  it("separates days in the reader's time zone", () => {
    const items = listThreadItems({ messages, hasMore: false }, [], "Asia/Seoul");

    expect(listIds(items)).toEqual(["evening", "2027-03-25", "noon", "2027-03-24"]);
  });

  it("orders a coaching record among the messages by time", () => {
    const records = [{ id: "record", doneAt: "2027-03-24T14:00:00Z" }];

    const items = listThreadItems({ messages, hasMore: false }, records, "UTC");

    expect(listIds(items)).toEqual(["evening", "record", "noon", "2027-03-24"]);
  });

  it("omits a coaching record that belongs to an unloaded page", () => {
    const records = [{ id: "record", doneAt: "2027-03-24T08:00:00Z" }];

    const items = listThreadItems({ messages, hasMore: true }, records, "UTC");

    expect(listIds(items)).not.toContain("record");
  });

  it("groups a sender's consecutive messages", () => {
    const history = { messages: [createMessage("second"), createMessage("first")], hasMore: false };

    const items = listThreadItems(history, [], "UTC");

    expect(items.slice(0, 2)).toMatchObject([{ isLastOfGroup: true }, { isLastOfGroup: false }]);
  });
});
