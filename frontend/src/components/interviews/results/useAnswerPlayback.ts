import { useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { File, Paths } from "expo-file-system";
import { useEffect, useRef, useState } from "react";

import type { InterviewAnswer } from "@/api/interviews";
import { setAudioMode } from "@/components/interviews/audioMode";
import { useErrorToast } from "@/components/ui";
import { useIsMounted } from "@/hooks/useIsMounted";
import { useDownloadAnswerAudioMutation } from "@/queries/interviews";

const END_TOLERANCE_SECONDS = 0.2;

export type AnswerPlayback = ReturnType<typeof useAnswerPlayback>;

/**
 * Plays one answer at a time from a temporary file. Streaming would need range requests on iOS,
 * and would bypass the API client's token refresh.
 */
export function useAnswerPlayback() {
  const showErrorToast = useErrorToast();
  const isMounted = useIsMounted();
  const download = useDownloadAnswerAudioMutation();
  const player = useAudioPlayer();
  const status = useAudioPlayerStatus(player);
  const [loaded, setLoaded] = useState<{ index: number; file: File } | null>(null);
  const requestedIndex = useRef<number | null>(null);

  useEffect(
    () => () => {
      if (loaded?.file.exists) loaded.file.delete();
    },
    [loaded],
  );

  async function loadAndPlay({ index, audioKey, audioExtension }: InterviewAnswer): Promise<void> {
    requestedIndex.current = index;
    const [content] = await Promise.all([download.mutateAsync(audioKey), setAudioMode("playback")]);
    if (isMounted() && requestedIndex.current === index) {
      // iOS chooses the decoder by the file's extension.
      const file = new File(Paths.cache, `${audioKey}.${audioExtension}`);
      file.write(content);
      setLoaded({ index, file });
      player.replace({ uri: file.uri });
      player.play();
    }
  }

  async function resumePlayback(): Promise<void> {
    if (player.currentTime >= player.duration - END_TOLERANCE_SECONDS) {
      await player.seekTo(0);
    }
    player.play();
  }

  async function togglePlayback(answer: InterviewAnswer): Promise<void> {
    try {
      if (loaded?.index !== answer.index) await loadAndPlay(answer);
      else if (status.playing) player.pause();
      else await resumePlayback();
    } catch (error) {
      showErrorToast(error);
    }
  }

  function getPlaybackState({ index, audioKey }: InterviewAnswer) {
    const isLoaded = loaded?.index === index;
    return {
      isLoading: download.isPending && download.variables === audioKey,
      isPlaying: isLoaded && status.playing,
      elapsedSeconds: isLoaded ? status.currentTime : 0,
    };
  }

  return { togglePlayback, getPlaybackState };
}
