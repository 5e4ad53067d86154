export function createFakeFileService() {
  return {}; // STUB
}
