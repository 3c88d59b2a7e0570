import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { connectionFailures } from "@/api/client";
import { isServerReachable } from "@/api/health";

const PROBE_INTERVAL_MS = 3_000;

// NetInfo's own reachability check would call a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Keeps `onlineManager` true while the device has a network and the API responds.
 * Returns the function that stops monitoring.
 */
export function monitorConnectivity(): () => void {
  let hasNetwork = true;
  let latestProbeId = 0;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelProbe(): void {
    latestProbeId += 1;
    clearTimeout(probeTimer);
  }

  async function updateOnlineState(): Promise<void> {
    cancelProbe();
    const probeId = latestProbeId;
    const isOnline = hasNetwork && (await isServerReachable());
    if (probeId !== latestProbeId) {
      return;
    }
    onlineManager.setOnline(isOnline);
    if (hasNetwork && !isOnline) {
      probeTimer = setTimeout(updateOnlineState, PROBE_INTERVAL_MS);
    }
  }

  const unsubscribeFromFailures = connectionFailures.subscribe(updateOnlineState);
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    hasNetwork = isConnected !== false;
    void updateOnlineState();
  });

  // iOS reports no network change that happens while the app is in the background.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) void NetInfo.refresh();
  });

  return () => {
    unsubscribeFromFailures();
    unsubscribeFromFocus();
    unsubscribeFromNetInfo();
    cancelProbe();
  };
}

/** Keeps `focusManager` true while the app is in the foreground. Returns the stop function. */
export function monitorAppFocus(): () => void {
  const subscription = AppState.addEventListener("change", (status) => {
    focusManager.setFocused(status !== "background");
  });
  return () => subscription.remove();
}
