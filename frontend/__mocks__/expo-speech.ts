import { audioDevice } from "../tests/interviews/audioDevice";

export function speak(text, { language, onStopped }) {
  audioDevice.utterance = { text, language, onStopped };
}

export async function stop() {
  audioDevice.utterance?.onStopped();
  audioDevice.utterance = null;
}
