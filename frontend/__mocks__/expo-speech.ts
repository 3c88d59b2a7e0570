import { audioDevice } from "../tests/interviews/audioDevice";

export function speak(text, { language, onStart, onStopped }) {
  audioDevice.utterance = { text, language, onStart, onStopped };
}

export async function stop() {
  audioDevice.utterance?.onStopped();
  audioDevice.utterance = null;
}
