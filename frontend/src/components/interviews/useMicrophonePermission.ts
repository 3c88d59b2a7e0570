import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { useEffect, useState } from "react";

import { useAppStateEvent } from "@/components/interviews/useAppStateEvent";

type MicrophonePermission = "pending" | "granted" | "denied";

/** Requests the permission on mount, and reads it again when the user returns to the app. */
export function useMicrophonePermission(): MicrophonePermission {
  const [response, setResponse] = useState<{ granted: boolean } | null>(null);

  useEffect(() => {
    void getRecordingPermissionsAsync()
      .then((current) => (current.granted ? current : requestRecordingPermissionsAsync()))
      .then(setResponse);
  }, []);
  // On Android a request itself changes the app state, so requesting here would loop.
  useAppStateEvent("active", () => void getRecordingPermissionsAsync().then(setResponse));

  if (!response) return "pending";
  return response.granted ? "granted" : "denied";
}
