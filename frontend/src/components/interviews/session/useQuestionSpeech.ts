import * as Speech from "expo-speech";
import { useEffect, useState } from "react";

import { setAudioMode } from "@/components/interviews/audioMode";

interface QuestionSpeechOptions {
  text: string;
  /** An ISO 639-1 code. Android's module does not parse a tag with a region. */
  language: string;
  startsSpeaking: boolean;
}

export type QuestionSpeech = ReturnType<typeof useQuestionSpeech>;

export function useQuestionSpeech({ text, language, startsSpeaking }: QuestionSpeechOptions) {
  const [isSpeaking, setIsSpeaking] = useState(startsSpeaking);

  useEffect(() => {
    if (!isSpeaking) {
      return;
    }
    let isCancelled = false;
    const onFinish = () => {
      if (!isCancelled) setIsSpeaking(false);
    };
    // The playback mode makes speech audible while an iPhone is set to silent.
    setAudioMode("playback").then(() => {
      if (!isCancelled) {
        Speech.speak(text, { language, onDone: onFinish, onStopped: onFinish, onError: onFinish });
      }
    }, onFinish);
    return () => {
      isCancelled = true;
      void Speech.stop();
    };
  }, [isSpeaking, text, language]);

  return {
    isSpeaking,
    startSpeaking: () => setIsSpeaking(true),
    stopSpeaking: () => setIsSpeaking(false),
  };
}
