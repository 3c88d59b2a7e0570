import { useEffect } from "react";

import { announce } from "@/utils/announce";

/** Announces `message` on mount and whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
