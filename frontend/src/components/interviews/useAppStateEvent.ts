import { useEffect, useEffectEvent } from "react";
import { AppState, type AppStateStatus } from "react-native";

/** Calls `listener` each time that the app state changes to `status`. */
export function useAppStateEvent(status: AppStateStatus, listener: () => void): void {
  const handleChange = useEffectEvent((newStatus: AppStateStatus) => {
    if (newStatus === status) listener();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", handleChange);
    return () => subscription.remove();
  }, []);
}
