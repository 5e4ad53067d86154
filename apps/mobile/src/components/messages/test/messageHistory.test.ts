import { appendOlderPage, mergeLatestPage } from "../messageHistory";

function createPage(ids, hasMore) {
  return { messages: ids.map((id) => ({ id })), hasMore };
}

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

describe("appendOlderPage", () => {
  const olderPage = createPage(["2", "1"], false);

  it("continues a history that ends at the page's cursor", () => {
    const history = appendOlderPage(createPage(["4", "3"], true), olderPage, "3");

    expect(history).toEqual(createPage(["4", "3", "2", "1"], false));
  });

  it("ignores a page that would leave a gap", () => {
    const history = appendOlderPage(createPage(["8", "7"], true), olderPage, "3");

    expect(history).toEqual(createPage(["8", "7"], true));
  });
});
