import { screen } from "@testing-library/react-native";

import { createPickedFile } from "../../../../test/fakeFileService";
import { pressLabel } from "../../../../test/launchApp";
import { launchTracker } from "../../../../test/launchTracker";

export async function openImport(dayLogs) {
  const { tracker, phone } = await launchTracker({ dayLogs });
  await pressLabel("Settings");
  await pressLabel("Import from another app");
  return { tracker, phone };
}

export async function selectFile(phone, content, overrides) {
  const file = { ...createPickedFile(content), ...overrides };
  phone.services.files.pickFile.mockResolvedValueOnce(file);
  await pressLabel(/^Choose (a|another) file$/);
  return file;
}

export async function confirmImport() {
  await pressLabel("Import");
  await screen.findByText("Everything is synced", {}, { timeout: 90_000 });
}

export function listLogUploads(phone) {
  return phone.requests.filter(
    ({ method, path }) => method === "PUT" && path.startsWith("/daylogs"),
  );
}
