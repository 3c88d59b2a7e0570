import { focusManager, onlineManager } from "@tanstack/react-query";
import { act, renderAsync, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { AppState } from "react-native";

import { App } from "@/App";
import { secureTokenStore } from "@/services/secureTokenStore";

import { FakeBilling } from "../../dev/FakeBilling";
import { device } from "./device";
import { abandonRequests } from "./network";
import type { TestUser } from "./server";

interface RenderOptions {
  /** The signed-in user. Without one, the app starts signed out. */
  user?: TestUser;
  /** The deep link that launches the app, such as `/cv/123/edit?lineId=4`. */
  route?: string;
  billing?: FakeBilling;
  /** Rendered above the screens, as the dev entry renders its menu. */
  children?: ReactNode;
}

let services;
let overlay;

const createAppUrl = (route: string) => `hirelight:/${route}`;

async function launchApp(route: string | undefined) {
  device.launchUrl = route ? createAppUrl(route) : null;
  // A new process starts with these values.
  device.isRtl = device.isRtlForced;
  device.isSplashScreenVisible = true;
  AppState.currentState = "active";
  focusManager.setFocused(undefined);
  onlineManager.setOnline(true);
  await renderAsync(<App services={services}>{overlay}</App>);
}

/** Launches the whole app against the test server. Returns the services that it received. */
export async function renderApp({
  user,
  route,
  billing = new FakeBilling(),
  children,
}: RenderOptions = {}) {
  if (user) {
    const { id: accountId, accessToken, refreshToken } = user;
    await secureTokenStore.saveSession({ accountId, accessToken, refreshToken });
  }
  const clipboard = { copyText: jest.fn(async () => {}) };
  services = { apiUrl: process.env.TEST_API_URL, tokenStore: secureTokenStore, billing, clipboard };
  overlay = children;
  await launchApp(route);
  return { billing, clipboard };
}

/** Kills the app with its pending requests, and launches it with the same device storage. */
export async function restartApp({ route }: Pick<RenderOptions, "route"> = {}) {
  abandonRequests();
  await screen.unmountAsync();
  await launchApp(route);
}

/** Opens a deep link while the app is running. */
export async function openLink(route: string) {
  await act(async () => void device.events.emit("url", { url: createAppUrl(route) }));
}

export async function setAppState(status: "active" | "inactive" | "background") {
  AppState.currentState = status;
  await act(async () => void device.events.emit("appState:change", status));
}

/** Presses Android's back button, which calls the newest listener first. */
export async function pressHardwareBack() {
  const listeners = device.events.listeners("hardwareBackPress").reverse();
  await act(async () => void listeners.some((listener) => listener()));
}
