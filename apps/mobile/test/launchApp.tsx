import { fireEventAsync, renderAsync, screen, waitFor } from "@testing-library/react-native";
import { openSyncStore } from "@twotide/sync";

import { App } from "../src/App";
import { createDeviceStore } from "../src/session/deviceStore";
import { createTestPhone } from "./createTestPhone";

export async function launchApp(phone = createTestPhone()) {
  await renderAsync(<App services={phone.services} />);
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toEqual([]));
  return phone;
}

/** Launches on a phone where `account` has already signed in and synced. */
export async function launchSignedIn(account, { deviceSettings = {}, ...phoneOptions } = {}) {
  const phone = createTestPhone(phoneOptions);
  const { storage, clock } = phone.services;
  const userId = account.user.id;

  phone.token = account.token;
  await createDeviceStore(storage).updateSettings({ userId, ...deviceSettings });
  const syncStore = await openSyncStore({ userId, api: account.api, storage, clock });
  await syncStore.syncChanges();
  await syncStore.closeStore();
  return launchApp(phone);
}

export async function restartApp(phone) {
  await screen.unmountAsync();
  await launchApp(phone);
}

export function waitUntilStored(phone, text) {
  return waitFor(() => expect(phone.getStoredText()).toContain(text));
}

/**
 * Waits for the enabled control with this role and accessible name, then presses it. Like the other
 * press helpers, it also awaits a promise that the control's handler returns.
 */
export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Much quicker than `pressControl` on a screen with many controls. */
export async function pressLabel(label) {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

export async function pressText(text) {
  await fireEventAsync.press(await screen.findByText(text));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export function openTab(name) {
  return pressControl("tab", name);
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
