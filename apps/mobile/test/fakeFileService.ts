/** `content` is text or bytes. */
export function createPickedFile(content) {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { byteCount: bytes.length, readBytes: jest.fn(async () => bytes), deleteCopy: jest.fn() };
}

export function createFakeFileService() {
  return {
    pickFile: jest.fn(async () => null),
    shareTextFile: jest.fn(async () => undefined),
    sharePdf: jest.fn(async () => undefined),
    getDecimalSeparator: jest.fn(() => "."),
  };
}
