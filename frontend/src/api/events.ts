import type { Authorization } from "@/api/authorization";
import { apiClient } from "@/api/client";
import { fetchUser } from "@/api/users";

export interface ServerEvent {
  type: "cv" | "interview";
  id: string;
  status: string;
}

/** React Native's WebSocket accepts request headers; the DOM type lacks that argument. */
type NativeWebSocket = new (
  url: string,
  protocols: string[],
  options: { headers: Record<string, string> },
) => WebSocket;

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

function openSocket(accessToken: string): WebSocket {
  const url = apiClient.getUri({ url: "/events" }).replace(/^http/, "ws");
  const headers = { Authorization: `Bearer ${accessToken}` };
  return new (WebSocket as NativeWebSocket)(url, [], { headers });
}

/** Keeps a socket open, with exponential backoff. Returns the function that disconnects. */
export function connectToEvents(
  authorization: Authorization,
  onEvent: (event: ServerEvent) => void,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let isStopped = false;

  function connect(): void {
    socket = openSocket(authorization.getAccessToken());
    socket.onopen = () => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    };
    socket.onmessage = ({ data }) => onEvent(JSON.parse(data) as ServerEvent);
    socket.onclose = scheduleReconnect;
  }

  function scheduleReconnect(): void {
    if (!isStopped) {
      reconnectTimer = setTimeout(() => reconnect().catch(scheduleReconnect), reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    }
  }

  async function reconnect(): Promise<void> {
    // A refused handshake gives no reason, so an HTTP request first refreshes an expired token.
    await fetchUser();
    if (!isStopped) {
      connect();
    }
  }

  connect();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
