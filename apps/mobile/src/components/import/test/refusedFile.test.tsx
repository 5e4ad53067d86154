import { screen } from "@testing-library/react-native";
import { MAX_IMPORT_BYTES } from "@twotide/import-export";

import { listLogUploads, openImport, selectFile } from "./importHelpers";

describe("a refused file", () => {
  it.each([
    [
      "an unknown format",
      '{"a":1}',
      /reads files from Flo, Clue, drip and Twotide, and spreadsheets/,
    ],
    ["truncated JSON", '{"operationalData":{"cyc', "This file is damaged"],
    ["an unclosed quote", 'Start,End\n"2027-01-01,', "Check the quotation marks on line 2."],
    ["a zip signature", "PK\u0003\u0004", "Unzip this file first"],
    ["Latin-1 text", Buffer.from("Fecha,Notas\n2027-03-01,Náuseas", "latin1"), /isn’t UTF-8/],
    ["no content", "", "This file has no records"],
  ])("with %s names the cause and changes nothing", async (_name, content, expectedText) => {
    const { phone } = await openImport();

    await selectFile(phone, content);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(listLogUploads(phone)).toEqual([]);
  });

  it("over the size limit is not read", async () => {
    const { phone } = await openImport();

    const file = await selectFile(phone, "", { byteCount: MAX_IMPORT_BYTES + 1 });

    expect(await screen.findByText("This file is too large")).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it("has its temporary copy deleted even when reading fails", async () => {
    const { phone } = await openImport();

    const file = await selectFile(phone, "", { readBytes: () => Promise.reject(new Error("EIO")) });

    await screen.findByText(/^That file couldn’t be opened/);
    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });
});
