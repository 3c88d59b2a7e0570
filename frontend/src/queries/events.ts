import { useEffect, useEffectEvent } from "react";

import { connectToEvents, type ServerEvent } from "@/api/events";
import { useAccount } from "@/context/SessionContext";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useIsOnline } from "@/hooks/useIsOnline";
import { createEmitter } from "@/utils/emitter";

const serverEvents = createEmitter<ServerEvent>();

/** Keeps the account's socket open while the app is online and in the foreground. */
export function useEventConnection(): void {
  const { authorization } = useAccount();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isOnline && isForeground) {
      return connectToEvents(authorization, serverEvents.emit);
    }
  }, [authorization, isOnline, isForeground]);
}

/** Calls `listener` for each event. Events during a disconnection are lost, so callers also poll. */
export function useServerEvent(listener: (event: ServerEvent) => void): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => serverEvents.subscribe((event) => handleEvent(event)), []);
}
