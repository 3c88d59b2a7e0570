import { screen } from "@testing-library/react-native";

import { i18n } from "@/locales/i18n";

import { anonymousApi, fetchLoginEmail } from "./server";

/** Sends a login e-mail to `email`, and returns the route that its link opens. */
export async function requestLinkRoute(email: string) {
  await anonymousApi.post("/auth/link", { email });
  const { token } = await fetchLoginEmail(email);
  return `/verify?token=${token}`;
}

export function findSignInForm() {
  return screen.findByRole("button", { name: i18n.t("auth.signIn.submit") });
}

export function findSelectedCvsTab() {
  return screen.findByRole("tab", { name: "CVs", selected: true });
}
