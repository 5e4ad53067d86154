import { MINUTE_MS } from "@twotide/domain";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { deleteExpiredFiles, fileService } from "../fileService";

// expo-file-system runs on the in-memory native module that Expo ships for Jest.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function createFile(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

function shareCsv(text = "date") {
  return fileService.shareTextFile({ baseName: "records", format: "csv", text });
}

async function sharePdf(measurementSystem = "metric") {
  const printedFile = createFile("printed.pdf", "%PDF");
  getLocales.mockReturnValue([{ measurementSystem }]);
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
  await fileService.sharePdf({ baseName: "summary", html: "<p>Summary</p>" });
  return printedFile;
}

beforeEach(() => {
  // The in-memory module dates files with a counter from 0, so they are new at this time.
  jest.useFakeTimers({ now: 1000 });
});

afterEach(() => {
  jest.useRealTimers();
});

describe("pickFile", () => {
  it("resolves to null when the user cancels", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileService.pickFile()).toBeNull();
  });

  it("gives the size and bytes of the chosen file", async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: createFile("picked.csv", "두통").uri }] });

    const { byteCount, readBytes } = await fileService.pickFile();

    expect(byteCount).toBe(6);
    expect(new TextDecoder().decode(await readBytes())).toBe("두통");
  });

  it("deletes the copy on iOS and keeps the original on Android", async () => {
    const file = createFile("picked.csv", "date");
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, size: 4 }] });

    (await fileService.pickFile()).deleteCopy();

    expect(file.exists).toBe(Platform.OS === "android");
  });
});

describe("a shared file", () => {
  it("has its name, type and text", async () => {
    await shareCsv("date,notes");

    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/\/records\.csv$/),
      expect.objectContaining({ mimeType: "text/csv" }),
    );
    expect(await getSharedFile().text()).toBe("date,notes");
  });

  it("replaces an earlier file of the same name", async () => {
    await shareCsv("earlier text");

    await shareCsv("later");

    expect(await getSharedFile().text()).toBe("later");
  });

  it("stays readable for the receiving app, also across a launch", async () => {
    await shareCsv();

    jest.advanceTimersByTime(4 * MINUTE_MS);
    deleteExpiredFiles();

    expect(getSharedFile().exists).toBe(true);
  });

  it("is deleted after five minutes", async () => {
    await shareCsv();

    jest.advanceTimersByTime(5 * MINUTE_MS);

    expect(getSharedFile().exists).toBe(false);
  });

  it("is deleted after sharing failed", async () => {
    shareAsync.mockRejectedValueOnce(new Error("No activity"));
    await expect(shareCsv()).rejects.toThrow("No activity");

    jest.advanceTimersByTime(5 * MINUTE_MS);

    expect(getSharedFile().exists).toBe(false);
  });

  it("is deleted after a launch within its five minutes", async () => {
    await shareCsv();
    jest.clearAllTimers();

    deleteExpiredFiles();
    jest.advanceTimersByTime(5 * MINUTE_MS);

    expect(getSharedFile().exists).toBe(false);
  });

  it("is deleted at a later launch when the app was killed", async () => {
    await shareCsv();
    jest.clearAllTimers();
    jest.advanceTimersByTime(60 * MINUTE_MS);

    deleteExpiredFiles();

    expect(getSharedFile().exists).toBe(false);
  });
});

describe("sharePdf", () => {
  it("shares the printed file under its name and leaves no other copy", async () => {
    const printedFile = await sharePdf();

    expect(getSharedFile().name).toBe("summary.pdf");
    expect(await getSharedFile().text()).toBe("%PDF");
    expect(printedFile.exists).toBe(false);
  });

  it.each([
    ["us", { width: 612, height: 792 }],
    ["metric", { width: 595, height: 842 }],
  ])("uses the paper size of the %s system", async (measurementSystem, expectedSize) => {
    await sharePdf(measurementSystem);

    expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expectedSize));
  });
});
