import axios from "axios";

import { publicClient } from "@/api/client";

const PROBE_TIMEOUT_MS = 8_000;

/** Any HTTP status counts as reachable: an unhealthy server is an error, not an offline state. */
export async function isServerReachable(): Promise<boolean> {
  try {
    // Not sent by `publicClient`, whose failures start this probe.
    await axios.get(publicClient.getUri({ url: "/health" }), {
      timeout: PROBE_TIMEOUT_MS,
      validateStatus: null,
    });
    return true;
  } catch {
    return false;
  }
}
