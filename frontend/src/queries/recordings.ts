import { useIsMutating, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { hasErrorCode } from "@/api/errors";
import { type Interview, uploadAnswer } from "@/api/interviews";
import { useAccount } from "@/context/SessionContext";
import { interviewQueryKeys } from "@/queries/interviews";
import { RecordingStore, type UnsentRecording } from "@/services/RecordingStore";

/** The server will never accept this recording. After any other error it stays on the phone. */
const REJECTION_CODES = [
  "no_speech",
  "invalid_audio",
  "audio_too_long",
  "file_too_large",
  "too_many_attempts",
  "question_changed",
  "interview_ended",
];

const recordingQueryKeys = {
  unsent: (interviewId: string) => ["recordings", interviewId] as const,
};

export function useUnsentRecordingQuery(interviewId: string) {
  const store = new RecordingStore(useAccount(), interviewId);
  return useQuery({
    queryKey: recordingQueryKeys.unsent(interviewId),
    queryFn: () => store.readUnsent(),
    staleTime: Infinity,
  });
}

export function useSaveRecordingMutation(interviewId: string) {
  const queryClient = useQueryClient();
  const store = new RecordingStore(useAccount(), interviewId);
  return useMutation({
    mutationFn: async ({ uri, ...details }: Omit<UnsentRecording, "id"> & { uri: string }) => {
      const recording = { id: randomUUID(), ...details };
      await store.saveUnsent(recording, uri);
      return recording;
    },
    onSuccess: (recording) =>
      queryClient.setQueryData(recordingQueryKeys.unsent(interviewId), recording),
  });
}

export function useDeleteRecording(interviewId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  const store = new RecordingStore(useAccount(), interviewId);
  return async () => {
    await store.deleteUnsent();
    queryClient.setQueryData(recordingQueryKeys.unsent(interviewId), null);
  };
}

export function useUploadRecordingMutation(interviewId: string) {
  const queryClient = useQueryClient();
  const store = new RecordingStore(useAccount(), interviewId);
  const deleteRecording = useDeleteRecording(interviewId);
  const interviewKey = interviewQueryKeys.detail(interviewId);

  return useMutation({
    mutationKey: recordingQueryKeys.unsent(interviewId),
    mutationFn: (recording: UnsentRecording) =>
      uploadAnswer(interviewId, { ...recording, uri: store.getFile(recording).uri }),
    onSuccess: async (draftAnswer) => {
      await queryClient.cancelQueries({ queryKey: interviewKey });
      queryClient.setQueryData<Interview>(interviewKey, (interview) =>
        interview?.currentQuestion?.index === draftAnswer.index
          ? { ...interview, draftAnswer }
          : interview,
      );
      await deleteRecording();
    },
    onError: async (error) => {
      if (hasErrorCode(error, ...REJECTION_CODES)) {
        await deleteRecording();
        void queryClient.invalidateQueries({ queryKey: interviewKey });
      }
    },
  });
}

/** Also true for an upload that started before the user left and reopened the interview. */
export function useIsUploadingRecording(interviewId: string): boolean {
  return useIsMutating({ mutationKey: recordingQueryKeys.unsent(interviewId) }) > 0;
}
