import * as Speech from "expo-speech";
import { useEffect, useState } from "react";

import { setAudioMode } from "@/components/interviews/audioMode";
import { useAppStateEvent } from "@/components/interviews/useAppStateEvent";

interface QuestionSpeechOptions {
  text: string;
  /** An ISO 639-1 code. Android's module does not parse a tag with a region. */
  language: string;
  startsSpeaking: boolean;
}

export type QuestionSpeech = ReturnType<typeof useQuestionSpeech>;

export function useQuestionSpeech({ text, language, startsSpeaking }: QuestionSpeechOptions) {
  const [isSpeaking, setIsSpeaking] = useState(startsSpeaking);
  const stopSpeaking = () => setIsSpeaking(false);

  useEffect(() => {
    if (!isSpeaking) {
      return;
    }
    let isCancelled = false;
    const onFinish = () => {
      if (!isCancelled) setIsSpeaking(false);
    };
    // Android queues an utterance while its engine starts, and `stop` does not clear that queue.
    const onStart = () => {
      if (isCancelled) void Speech.stop();
    };
    const callbacks = { onStart, onDone: onFinish, onStopped: onFinish, onError: onFinish };
    // The playback mode makes speech audible while an iPhone is set to silent.
    setAudioMode("playback").then(() => {
      if (!isCancelled) Speech.speak(text, { language, ...callbacks });
    }, onFinish);
    return () => {
      isCancelled = true;
      void Speech.stop();
    };
  }, [isSpeaking, text, language]);

  useAppStateEvent("background", stopSpeaking);

  return { isSpeaking, startSpeaking: () => setIsSpeaking(true), stopSpeaking };
}
