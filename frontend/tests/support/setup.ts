import { globalAgent } from "node:http";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { AppState, BackHandler, I18nManager, Linking } from "react-native";

import { addDeviceListener, device, resetDevice } from "./device";
import { abandonRequests, installNetwork, resetNetwork } from "./network";

// Jest has no `require.context`.
jest.mock("@/routes", () => ({
  routes: jest.requireActual("./routeContext").createRouteContext(),
}));
jest.mock("@/locales/translations", () => ({
  loadTranslations: jest.requireActual("../../dev/localeFiles").readTranslations,
}));

jest.mock("@/constants/editor", () => ({
  ...jest.requireActual("@/constants/editor"),
  AUTOSAVE_DELAY_MS: 0,
}));

installNetwork();
configure({ asyncUtilTimeout: 30_000 });

// React's development build captures a stack trace and reads the clock for each element. Jest
// raises the trace limit to 100 frames, and React Native's preset records every clock call.
Error.stackTraceLimit = 10;
performance.now = Date.now;

// Garbage collection timers of unmounted queries must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  // Real responses arrive at any time, so React schedules their updates as it does on a device.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  resetDevice();
  resetNetwork();
  await AsyncStorage.clear();
  jest.clearAllMocks();

  jest.spyOn(Linking, "getInitialURL").mockImplementation(async () => device.launchUrl);
  jest
    .spyOn(AppState, "addEventListener")
    .mockImplementation((type, listener) => addDeviceListener(`appState:${type}`, listener));
  jest.spyOn(BackHandler, "addEventListener").mockImplementation(addDeviceListener);
  jest.spyOn(I18nManager, "getConstants").mockImplementation(() => ({ isRTL: device.isRtl }));
  jest.spyOn(I18nManager, "forceRTL").mockImplementation((isRtl) => (device.isRtlForced = isRtl));
  globalThis.expo.reloadAppAsync = async () => void (device.reloadCount += 1);
});

afterEach(abandonRequests);

// The agent outlives a test file, and each file's copy of axios adds listeners to its idle sockets.
afterAll(() => globalAgent.destroy());
