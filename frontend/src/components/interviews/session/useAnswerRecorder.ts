import { type RecordingOptions, RecordingPresets, useAudioRecorder } from "expo-audio";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { setAudioMode } from "@/components/interviews/audioMode";
import { useAppStateEvent } from "@/components/interviews/useAppStateEvent";
import { MAX_ANSWER_SECONDS, MIN_ANSWER_SECONDS } from "@/constants/interviews";
import { createEmitter } from "@/utils/emitter";

const POLL_INTERVAL_MS = 100;

/** Mono AAC in m4a: 720 kB for three minutes. The low preset is 3gp on Android. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

type RecordingFailure = "tooShort" | "failed";

export interface FinishedRecording {
  uri: string;
  durationSeconds: number;
  wasInterrupted: boolean;
}

export interface RecorderReading {
  seconds: number;
  levelDb: number | undefined;
}

export function useAnswerRecorder(onFinish: (recording: FinishedRecording) => Promise<void>) {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [status, setStatus] = useState<"idle" | "starting" | "recording" | "stopping">("idle");
  const [failure, setFailure] = useState<RecordingFailure | null>(null);
  const [readings] = useState(createEmitter<RecorderReading>);
  // The button, the time limit and an interruption can each ask to stop, even during the start.
  const activeRun = useRef<{ hasStarted: Promise<boolean>; stopped?: Promise<void> } | null>(null);
  const polledSeconds = useRef(0);

  function resetState(newFailure: RecordingFailure | null): void {
    activeRun.current = null;
    polledSeconds.current = 0;
    setStatus("idle");
    setFailure(newFailure);
  }

  async function openMicrophone(): Promise<boolean> {
    setStatus("starting");
    setFailure(null);
    try {
      await setAudioMode("recording");
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record();
      setStatus("recording");
      return true;
    } catch {
      // After a failed start, Android's recorder is unusable until `stop` releases it.
      await Promise.allSettled([recorder.stop(), setAudioMode("playback")]);
      resetState("failed");
      return false;
    }
  }

  async function closeMicrophone(wasInterrupted: boolean): Promise<void> {
    setStatus("stopping");
    try {
      // Any stop resets the duration, including one by iOS. A service reset replaces the file.
      const { durationMillis, mediaServicesDidReset } = recorder.getStatus();
      const durationSeconds = Math.max(durationMillis / 1000, polledSeconds.current);
      await recorder.stop();
      // The recording mode keeps a Bluetooth headset at call quality. The change can fail in a call.
      await Promise.allSettled([setAudioMode("playback")]);
      if (durationSeconds < MIN_ANSWER_SECONDS || mediaServicesDidReset || !recorder.uri) {
        resetState(wasInterrupted ? "failed" : "tooShort");
        return;
      }
      await onFinish({ uri: recorder.uri, durationSeconds, wasInterrupted });
      resetState(null);
    } catch {
      resetState("failed");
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

  const pollRecorder = useEffectEvent(() => {
    // There is no interruption event. On iOS this property is AVAudioRecorder's own, whereas
    // `getStatus().isRecording` can stay true after the system has taken the microphone.
    if (!recorder.isRecording) {
      void stopRecording({ wasInterrupted: true });
      return;
    }
    const { durationMillis, metering } = recorder.getStatus();
    const seconds = durationMillis / 1000;
    polledSeconds.current = seconds;
    readings.emit({ seconds, levelDb: metering });
    if (seconds >= MAX_ANSWER_SECONDS) void stopRecording();
  });

  useEffect(() => {
    if (status !== "recording") return;
    const timer = setInterval(() => pollRecorder(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [status]);

  // In the background expo-audio only pauses, and a paused m4a is lost if the app is then killed.
  useAppStateEvent("background", () => void stopRecording({ wasInterrupted: true }));

  return { status, failure, readings, startRecording, stopRecording };
}
