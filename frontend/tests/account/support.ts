import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { i18n } from "@/locales/i18n";

import {
  createTestUser,
  device,
  findSignInForm,
  pressControl,
  renderApp,
  restartApp,
  type TestUser,
} from "../support";

export async function openAccount(user: TestUser, options = {}) {
  const services = await renderApp({ user, route: "/account", ...options });
  await screen.findByText(new RegExp(user.email));
  return services;
}

export async function openNewAccount(userOptions = {}) {
  const user = await createTestUser(userOptions);
  return { user, ...(await openAccount(user)) };
}

export async function listStorageKeys(user: TestUser) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.includes(user.id));
}

/** Signs out from the Account tab, in the current interface language. */
export async function signOut() {
  await pressControl(i18n.t("account.signOut.action"));
  await screen.findByText(i18n.t("account.signOut.message"));
  await pressControl(i18n.t("account.signOut.action"));
  await findSignInForm();
}

/** Waits for the app's first reload request, then starts it again as the native host would. */
export async function completeReload() {
  await waitFor(() => expect(device.reloadCount).toBe(1));
  await restartApp();
}
