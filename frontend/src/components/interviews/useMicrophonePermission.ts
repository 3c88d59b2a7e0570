import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

export type MicrophonePermission = "pending" | "granted" | "denied";

/** Requests the permission on mount, and reads it again when the user returns to the app. */
export function useMicrophonePermission(): MicrophonePermission {
  const [permission, setPermission] = useState<MicrophonePermission>("pending");

  useEffect(() => {
    function storeResponse({ granted }: { granted: boolean }): void {
      setPermission(granted ? "granted" : "denied");
    }

    void getRecordingPermissionsAsync()
      .then((response) => (response.granted ? response : requestRecordingPermissionsAsync()))
      .then(storeResponse);
    const subscription = AppState.addEventListener("change", (status) => {
      // On Android a request itself changes the app state, so requesting here would loop.
      if (status === "active") {
        void getRecordingPermissionsAsync().then(storeResponse);
      }
    });
    return () => subscription.remove();
  }, []);

  return permission;
}
