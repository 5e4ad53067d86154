import { screen } from "@testing-library/react-native";

import { createPickedFile } from "../../../../test/fakeFileService";
import { launchSignedIn, pressLabel } from "../../../../test/launchApp";
import { createAccounts, putDayLogs } from "../../../../test/testApi";

export async function openImport(changedFieldsByDate) {
  const { tracker } = await createAccounts("emptyTracker");
  if (changedFieldsByDate) await putDayLogs(tracker, changedFieldsByDate);
  const phone = await launchSignedIn(tracker);
  await pressLabel("Settings");
  await pressLabel("Import from another app");
  return { tracker, phone };
}

export async function selectFile(phone, content, overrides) {
  const file = { ...createPickedFile(content), ...overrides };
  phone.services.files.pickFile.mockResolvedValueOnce(file);
  await pressLabel("Choose a file");
  return file;
}

export async function confirmImport() {
  await pressLabel("Import");
  await screen.findByText("Everything is synced", {}, { timeout: 90_000 });
}
