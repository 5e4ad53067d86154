import type { FileService, PickedFile } from "@twotide/mobile/src/services/fileService";

function selectBrowserFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

async function pickFile(): Promise<PickedFile | null> {
  const file = await selectBrowserFile();
  if (!file) return null;
  return {
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    deleteCopy: () => undefined,
  };
}

async function downloadText(fileName: string, text: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads what a phone would share. A PDF is downloaded as the HTML that a phone would print. */
export const previewFileService: FileService = {
  pickFile,
  shareTextFile: ({ baseName, format, text }) => downloadText(`${baseName}.${format}`, text),
  sharePdf: ({ baseName, html }) => downloadText(`${baseName}.html`, html),
  getDecimalSeparator: () => (0.5).toLocaleString().charAt(1),
};
