import * as SecureStore from "expo-secure-store";

import type { StoredSession, TokenStore } from "@/services/types";

const SESSION_KEY = "session";

export const secureTokenStore: TokenStore = {
  async loadSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY);
    return json === null ? null : (JSON.parse(json) as StoredSession);
  },
  saveSession: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session)),
  clearSession: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
