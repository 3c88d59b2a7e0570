import { EventEmitter } from "node:events";

function createDefaultState() {
  return {
    hasNetwork: true,
    /** The native direction of the running app, and the setting that the next launch reads. */
    isRtl: false,
    isRtlForced: false,
    isSplashScreenVisible: false,
    keychain: new Map<string, string>(),
    languageTags: ["en-GB"],
    launchUrl: null as string | null,
    reloadCount: 0,
  };
}

/** The state behind the native module mocks. It survives `restartApp` and resets for each test. */
export const device = { ...createDefaultState(), events: new EventEmitter().setMaxListeners(0) };

export function resetDevice() {
  Object.assign(device, createDefaultState());
}

export function addDeviceListener(eventName, listener) {
  device.events.on(eventName, listener);
  return { remove: () => void device.events.off(eventName, listener) };
}
