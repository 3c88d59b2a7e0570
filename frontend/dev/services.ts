import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { secureTokenStore } from "@/services/secureTokenStore";
import type { Services, StoredSession, TokenStore } from "@/services/types";

import { FakeBilling } from "./FakeBilling";

const API_PORT = 8000;
const SESSION_KEY = "session";

/** The API runs on the machine that serves the bundle, so a phone reaches it at Expo's host. */
function getDevApiUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);
  return `http://${hostname}:${API_PORT}`;
}

/** For the screenshot script: expo-secure-store does not run in a browser. */
const browserTokenStore: TokenStore = {
  async loadSession() {
    const json = await AsyncStorage.getItem(SESSION_KEY);
    return json === null ? null : (JSON.parse(json) as StoredSession);
  },
  saveSession: (session) => AsyncStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  clearSession: () => AsyncStorage.removeItem(SESSION_KEY),
};

export const devServices = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? getDevApiUrl(),
  tokenStore: Platform.OS === "web" ? browserTokenStore : secureTokenStore,
  billing: new FakeBilling(),
  clipboard: { copyText: async (text) => void (await setStringAsync(text)) },
} satisfies Services;
