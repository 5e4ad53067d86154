const SIGNATURE_BYTE_COUNT = 64 * 1024;

/**
 * Returns the `text` for `parseImportFile`, in which U+FFFD stands only for invalid UTF-8. Such a
 * file is cut short: Expo's decoder needs seconds for a few megabytes of binary data.
 */
export function decodeImportFile(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes).replaceAll("\uFFFD", "?");
  } catch {
    return `${new TextDecoder().decode(bytes.subarray(0, SIGNATURE_BYTE_COUNT))}\uFFFD`;
  }
}
