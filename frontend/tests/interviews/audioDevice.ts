function createDefaultState() {
  return {
    hasPermission: true,
    allowsRecording: false,
    isMicrophoneBusy: false,
    isRecording: false,
    mediaServicesDidReset: false,
    /** The duration that an active recording reports. */
    recordedSeconds: 20,
    playingContent: null,
    utterance: null,
  };
}

/** The state behind the expo-audio and expo-speech mocks. */
export const audioDevice = createDefaultState();

export function resetAudioDevice() {
  Object.assign(audioDevice, createDefaultState());
}
