import { setAudioModeAsync } from "expo-audio";

/** iOS resets every option that a call omits, so each call passes all of them. */
export function setAudioMode(mode: "playback" | "recording"): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === "recording",
    interruptionMode: "doNotMix",
    playsInSilentMode: true,
  });
}
