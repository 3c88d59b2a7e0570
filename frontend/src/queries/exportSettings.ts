import {
  type QueryClient,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useLocales } from "expo-localization";
import { useEffect } from "react";

import { type Cv, updateCv } from "@/api/cvs";
import { isTransientError } from "@/api/errors";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useIsOnline } from "@/hooks/useIsOnline";
import { cvQueryKeys, getCvQueryOptions } from "@/queries/cvs";
import { PERSISTED } from "@/queries/persistence";
import { getRegionPaperSize, type PaperSize } from "@/templates/paper";
import { resolveTemplateId, type TemplateId } from "@/templates/styles";

/** Template choices that the server does not have yet, by CV id. */
type UnsentTemplates = Record<string, TemplateId>;

const exportQueryKeys = {
  paperSize: () => [PERSISTED, "paperSize"] as const,
  unsentTemplates: () => [PERSISTED, "unsentTemplates"] as const,
};

/** The last choice on this device, or else the usual size in the device's region. */
export function usePaperSize() {
  const queryClient = useQueryClient();
  const [{ regionCode }] = useLocales();
  const queryKey = exportQueryKeys.paperSize();
  const { data: chosenSize } = useQuery<PaperSize>({ queryKey, queryFn: skipToken });
  return {
    paperSize: chosenSize ?? getRegionPaperSize(regionCode),
    setPaperSize: (paperSize: PaperSize) => void queryClient.setQueryData(queryKey, paperSize),
  };
}

function useUnsentTemplates(): UnsentTemplates {
  const queryKey = exportQueryKeys.unsentTemplates();
  return useQuery<UnsentTemplates>({ queryKey, queryFn: skipToken }).data ?? {};
}

/** Returns the default template if `cvId` is null. */
export function useTemplateId(cvId: string | null): TemplateId {
  const unsentId = useUnsentTemplates()[cvId ?? ""];
  const { data: cv } = useQuery({ ...getCvQueryOptions(cvId ?? ""), enabled: cvId !== null });
  return resolveTemplateId(unsentId ?? cv?.templateId);
}

/** Returns a setter that applies at once. `useTemplateSync` sends the choice. */
export function useSetTemplateId(cvId: string): (templateId: TemplateId) => void {
  const queryClient = useQueryClient();
  return (templateId) =>
    void queryClient.setQueryData<UnsentTemplates>(exportQueryKeys.unsentTemplates(), (unsent) => ({
      ...unsent,
      [cvId]: templateId,
    }));
}

async function sendTemplateId(queryClient: QueryClient, cvId: string, templateId: TemplateId) {
  const queryKey = cvQueryKeys.detail(cvId);
  try {
    await updateCv(cvId, { templateId });
    queryClient.setQueryData<Cv>(queryKey, (cv) => cv && { ...cv, templateId });
    // A fetch that started before the change would overwrite it with older data.
    if (queryClient.isFetching({ queryKey })) void queryClient.refetchQueries({ queryKey });
  } catch (error) {
    // Any other error is final, such as the 404 of a deleted CV.
    if (isTransientError(error)) throw error;
  }
  queryClient.setQueryData<UnsentTemplates>(exportQueryKeys.unsentTemplates(), (unsent = {}) => {
    const { [cvId]: latestId, ...remaining } = unsent;
    return latestId === templateId ? remaining : unsent;
  });
}

/** Sends the unsent choices in turn. Reconnecting or returning to the app retries a failed one. */
export function useTemplateSync(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [cvId, templateId] = Object.entries(useUnsentTemplates())[0] ?? [];
  const { mutate: sendChoice } = useMutation({
    // Mutations in one scope run in order, so the last choice is the one stored.
    scope: { id: "templates" },
    mutationFn: (choice: [string, TemplateId]) => sendTemplateId(queryClient, ...choice),
  });

  useEffect(() => {
    if (cvId && templateId && isOnline && isForeground) sendChoice([cvId, templateId]);
  }, [cvId, templateId, isOnline, isForeground, sendChoice]);
}
