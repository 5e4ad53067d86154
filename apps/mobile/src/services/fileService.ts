import { MINUTE_MS } from "@twotide/domain";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

export type PickedFile = {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the picker's temporary copy, never the user's file. */
  deleteCopy: () => void;
};

export type TextFormat = "json" | "csv";

/** `baseName` is a file name without its extension. */
export type FileService = {
  /** Resolves to `null` when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  shareTextFile: (file: { baseName: string; format: TextFormat; text: string }) => Promise<void>;
  sharePdf: (file: { baseName: string; html: string }) => Promise<void>;
  /** The separator of the phone's region, which spreadsheet apps follow. */
  getDecimalSeparator: () => string | null;
};

const SHARING_OPTIONS = {
  json: { mimeType: "application/json", UTI: "public.json" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
};

/** `shareAsync` can resolve before the receiving app has read the file. */
const SHARED_FILE_LIFETIME_MS = 5 * MINUTE_MS;

/** In points. Android ignores `margins` and uses the document's `@page` rule. */
const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
const PAGE_MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };

function getSharingDirectory(): Directory {
  return new Directory(Paths.cache, "shared");
}

/** Also call this at launch, since the app can be killed before its timer fires. */
export function deleteExpiredFiles(): void {
  try {
    const directory = getSharingDirectory();
    if (!directory.exists) return;
    for (const entry of directory.list()) {
      const ageMs = Date.now() - (entry.info().modificationTime ?? 0);
      if (ageMs >= SHARED_FILE_LIFETIME_MS) entry.delete();
    }
    if (directory.list().length > 0) setTimeout(deleteExpiredFiles, SHARED_FILE_LIFETIME_MS);
  } catch {
    // The next launch repeats a failed deletion.
  }
}

async function shareFile(
  baseName: string,
  format: keyof typeof SHARING_OPTIONS,
  writeFile: (file: File) => void | Promise<void>,
): Promise<void> {
  const directory = getSharingDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, `${baseName}.${format}`);
  if (file.exists) file.delete();
  try {
    await writeFile(file);
    await shareAsync(file.uri, SHARING_OPTIONS[format]);
  } finally {
    setTimeout(deleteExpiredFiles, SHARED_FILE_LIFETIME_MS);
  }
}

export const fileService: FileService = {
  async pickFile() {
    // iOS always hands over a copy, so a cached one would be a second. Android reads the original.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      byteCount: asset.size ?? file.size,
      readBytes: () => file.bytes(),
      deleteCopy() {
        if (Platform.OS === "ios") file.delete();
      },
    };
  },
  shareTextFile: ({ baseName, format, text }) =>
    shareFile(baseName, format, (file) => {
      file.create();
      file.write(text);
    }),
  sharePdf: ({ baseName, html }) =>
    shareFile(baseName, "pdf", async (file) => {
      const pageSize = getLocales()[0].measurementSystem === "us" ? LETTER_SIZE : A4_SIZE;
      const { uri } = await printToFileAsync({ html, ...pageSize, margins: PAGE_MARGINS });
      await new File(uri).move(file);
    }),
  getDecimalSeparator: () => getLocales()[0].decimalSeparator,
};
