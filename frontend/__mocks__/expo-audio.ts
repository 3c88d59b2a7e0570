import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { useEffect, useState } from "react";

import { audioDevice } from "../tests/interviews/audioDevice";
import { downloadSampleFile } from "../tests/support/server";

export const RecordingPresets = { HIGH_QUALITY: {} };

export const getRecordingPermissionsAsync = async () => ({ granted: audioDevice.hasPermission });
export const requestRecordingPermissionsAsync = getRecordingPermissionsAsync;

export async function setAudioModeAsync({ allowsRecording }) {
  audioDevice.allowsRecording = allowsRecording;
}

/** Throws where either native module does. Every recording is the server's sample answer. */
class Recorder {
  uri = null;
  isPrepared = false;

  get isRecording() {
    return audioDevice.isRecording;
  }

  async prepareToRecordAsync() {
    if (this.isPrepared) {
      throw new Error("The recorder is already prepared");
    }
    this.uri = (await downloadSampleFile("answer.m4a")).uri;
    this.isPrepared = true;
  }

  record() {
    if (!audioDevice.allowsRecording) {
      throw new Error("The audio mode has allowsRecording=false");
    }
    if (audioDevice.isMicrophoneBusy) {
      throw new Error("MediaRecorder.start failed");
    }
    audioDevice.isRecording = this.isPrepared;
  }

  async stop() {
    this.isPrepared = false;
    audioDevice.isRecording = false;
  }

  getStatus() {
    return {
      mediaServicesDidReset: audioDevice.mediaServicesDidReset,
      durationMillis: this.isPrepared ? audioDevice.recordedSeconds * 1000 : 0,
      metering: -20,
    };
  }
}

class Player {
  currentTime = 0;
  duration = 20;
  content = null;
  onChange = (_isPlaying) => {};

  replace({ uri }) {
    this.content = readFileSync(fileURLToPath(uri));
  }

  play() {
    audioDevice.playingContent = this.content;
    this.onChange(true);
  }

  pause() {
    audioDevice.playingContent = null;
    this.onChange(false);
  }

  addListener(listener) {
    this.onChange = listener;
  }
}

export const useAudioRecorder = () => useState(() => new Recorder())[0];
export const useAudioPlayer = () => useState(() => new Player())[0];

export function useAudioPlayerStatus(player: Player) {
  const [playing, setPlaying] = useState(false);
  useEffect(() => player.addListener(setPlaying), [player]);
  return { playing, currentTime: player.currentTime };
}
