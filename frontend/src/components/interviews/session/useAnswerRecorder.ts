import { type RecordingOptions, RecordingPresets, useAudioRecorder } from "expo-audio";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";

import { setAudioMode } from "@/components/interviews/audioMode";
import { MIN_ANSWER_SECONDS } from "@/constants/interviews";

/** Mono AAC in m4a: 720 kB for three minutes. The low preset is 3gp on Android. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

export type RecordingFailure = "tooShort" | "failed";

export interface FinishedRecording {
  uri: string;
  durationSeconds: number;
  wasInterrupted: boolean;
}

export function useAnswerRecorder(onFinish: (recording: FinishedRecording) => Promise<void>) {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [status, setStatus] = useState<"idle" | "starting" | "recording" | "stopping">("idle");
  const [failure, setFailure] = useState<RecordingFailure | null>(null);
  // The button, the time limit and an interruption can each ask to stop, even during the start.
  const activeRun = useRef<{ hasStarted: Promise<boolean>; stopped?: Promise<void> } | null>(null);

  function resetRecorder(newFailure: RecordingFailure | null): void {
    activeRun.current = null;
    setStatus("idle");
    setFailure(newFailure);
  }

  async function openMicrophone(): Promise<boolean> {
    setStatus("starting");
    setFailure(null);
    try {
      await setAudioMode("recording");
      // Android refuses to prepare a recorder that a failed start left prepared.
      if (!recorder.getStatus().canRecord) {
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      }
      recorder.record();
      setStatus("recording");
      return true;
    } catch {
      resetRecorder("failed");
      return false;
    }
  }

  async function closeMicrophone(wasInterrupted: boolean): Promise<void> {
    setStatus("stopping");
    try {
      // Stopping resets the duration.
      const durationSeconds = recorder.getStatus().durationMillis / 1000;
      await recorder.stop();
      if (durationSeconds < MIN_ANSWER_SECONDS || !recorder.uri) {
        resetRecorder(wasInterrupted ? "failed" : "tooShort");
        return;
      }
      await onFinish({ uri: recorder.uri, durationSeconds, wasInterrupted });
      resetRecorder(null);
    } catch {
      resetRecorder("failed");
    }
  }

  function startRecording(): void {
    activeRun.current ??= { hasStarted: openMicrophone() };
  }

  async function stopRecording({ wasInterrupted = false } = {}): Promise<void> {
    const run = activeRun.current;
    if (run && (await run.hasStarted)) {
      run.stopped ??= closeMicrophone(wasInterrupted);
      await run.stopped;
    }
  }

  // In the background expo-audio only pauses, and a paused m4a is lost if the app is then killed.
  const stopInBackground = useEffectEvent(() => stopRecording({ wasInterrupted: true }));
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appStatus) => {
      if (appStatus === "background") {
        void stopInBackground();
      }
    });
    return () => subscription.remove();
  }, []);

  return { recorder, status, failure, startRecording, stopRecording };
}
