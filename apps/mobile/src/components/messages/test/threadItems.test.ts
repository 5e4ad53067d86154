import { listThreadItems, mergeLatestPage } from "../threadItems";

function createMessage(id, sentAt = "2027-03-24T12:00:00Z") {
  return { id, senderId: "sender", text: id, openerId: null, sentAt };
}

function createPage(ids, hasMore) {
  return { messages: ids.map((id) => createMessage(id)), hasMore };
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
    const items = listThreadItems(createPage(["second", "first"], false), [], "UTC");

    expect(items.slice(0, 2)).toMatchObject([{ isLastOfGroup: true }, { isLastOfGroup: false }]);
  });
});

describe("mergeLatestPage", () => {
  it("keeps the messages that have left the latest page", () => {
    const history = mergeLatestPage(
      createPage(["3", "2", "1"], false),
      createPage(["4", "3"], true),
    );

    expect(history).toEqual(createPage(["4", "3", "2", "1"], false));
  });

  it("drops a history that does not overlap the latest page", () => {
    const history = mergeLatestPage(createPage(["2", "1"], false), createPage(["5", "4"], true));

    expect(history).toEqual(createPage(["5", "4"], true));
  });
});
