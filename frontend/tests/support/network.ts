import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { act } from "@testing-library/react-native";
import axios, { AxiosError, getAdapter } from "axios";
import NodeWebSocket from "ws";

import { device } from "./device";

const sendHttpRequest = getAdapter("http");

function createDefaultState() {
  return { interceptors: [], requests: [], isServerReachable: true, areSocketsBlocked: false };
}

let state = createDefaultState();
let processId = 0;
const openSockets = new Set<NodeWebSocket>();

const isConnected = () => device.hasNetwork && state.isServerReachable;
const createNetworkError = (config) =>
  new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

/** `pattern` is a method and a path, such as `"POST /cvs"`, or a RegExp for that text. */
function matchesRoute(pattern: string | RegExp, route: string) {
  return typeof pattern === "string" ? pattern === route : pattern.test(route);
}

async function routeRequest(config) {
  const route = `${config.method.toUpperCase()} ${config.url.replace(process.env.TEST_API_URL, "")}`;
  if (!isConnected()) {
    throw createNetworkError(config);
  }
  state.requests.push({ route, config });
  const send = () => sendHttpRequest({ ...config, proxy: false });
  const interceptor = state.interceptors.find(({ pattern }) => matchesRoute(pattern, route));
  state.interceptors = state.interceptors.filter((other) => other !== interceptor);
  return interceptor ? interceptor.handle(config, send) : send();
}

/** A request of a killed app never settles, so none of its callbacks runs. */
function sendAppRequest(config) {
  const senderProcessId = processId;
  return routeRequest(config).finally(() => senderProcessId === processId || new Promise(() => {}));
}

class DeviceWebSocket extends NodeWebSocket {
  constructor(url, protocols, options) {
    super(url, protocols, options);
    openSockets.add(this);
    this.on("close", () => openSockets.delete(this));
    // Unlike React Native's WebSocket, `ws` throws an error that has no listener.
    this.on("error", () => {});
    if (!isConnected() || state.areSocketsBlocked) {
      this.terminate();
    }
  }
}

/** Reads React Native's `{uri, name, type}` parts from disk. */
class DeviceFormData extends FormData {
  append(fieldName, value) {
    if (value?.uri) {
      const content = readFileSync(fileURLToPath(value.uri));
      super.append(fieldName, new Blob([content], { type: value.type }), value.name);
    } else {
      super.append(fieldName, value);
    }
  }
}

export function installNetwork() {
  axios.defaults.adapter = sendAppRequest;
  Object.assign(globalThis, { WebSocket: DeviceWebSocket, FormData: DeviceFormData });
}

export function resetNetwork() {
  state = createDefaultState();
}

export function abandonRequests() {
  processId += 1;
}

export function dropSockets() {
  openSockets.forEach((socket) => socket.terminate());
}

export function countOpenSockets() {
  return [...openSockets].filter((socket) => socket.readyState === NodeWebSocket.OPEN).length;
}

/** Fails every WebSocket for the rest of the test, while HTTP still works. */
export function blockSockets() {
  state.areSocketsBlocked = true;
  dropSockets();
}

/** Switches airplane mode, which blocks the app's HTTP requests and sockets. */
export async function setOnline(isOnline: boolean) {
  device.hasNetwork = isOnline;
  await act(async () => void device.events.emit("network"));
}

/** Blocks or allows the app's traffic while the device still reports a network. */
export function setServerReachable(isServerReachable: boolean) {
  state.isServerReachable = isServerReachable;
}

/** Passes the app's next matching request to `handle(config, send)`. */
export function interceptNextRequest(pattern: string | RegExp, handle) {
  state.interceptors.push({ pattern, handle });
}

/** Fails the next matching request before it reaches the server. */
export function failNextRequest(
  pattern: string | RegExp,
  failure: "offline" | "timeout" | { status: number; code: string },
) {
  interceptNextRequest(pattern, async (config) => {
    if (failure === "offline") {
      throw createNetworkError(config);
    }
    if (failure === "timeout") {
      throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ETIMEDOUT, config);
    }
    const { status, ...body } = failure;
    const response = { status, data: { message: "Injected failure", ...body }, config };
    throw new AxiosError("Request failed", AxiosError.ERR_BAD_RESPONSE, config, null, response);
  });
}

/** Lets the server process the next matching request, and gives the app a network error. */
export function dropNextResponse(pattern: string | RegExp) {
  interceptNextRequest(pattern, async (config, send) => {
    await send();
    throw createNetworkError(config);
  });
}

/** Replaces the JSON body of the next matching response with `modifyData(body)`. */
export function modifyNextResponse(pattern: string | RegExp, modifyData) {
  interceptNextRequest(pattern, async (_config, send) => {
    const response = await send();
    return { ...response, data: modifyData(JSON.parse(response.data)) };
  });
}

/** Keeps the next matching request pending. Returns the function that sends it. */
export function holdNextRequest(pattern: string | RegExp): () => void {
  let releaseRequest;
  const released = new Promise((resolve) => (releaseRequest = resolve));
  interceptNextRequest(pattern, (_config, send) => released.then(send));
  return releaseRequest;
}

/** Returns the matching requests that the app has made while connected. */
export function getRequests(pattern: string | RegExp) {
  return state.requests
    .filter(({ route }) => matchesRoute(pattern, route))
    .map(({ route, config: { data, params, timeout } }) => ({
      route,
      params,
      timeout,
      body: typeof data === "string" ? JSON.parse(data) : data,
    }));
}
