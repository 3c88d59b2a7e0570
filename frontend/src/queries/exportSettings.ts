import { skipToken, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useLocales } from "expo-localization";
import { useEffect } from "react";

import { type Cv, updateCv } from "@/api/cvs";
import { useIsOnline } from "@/hooks/useIsOnline";
import { cvKeys, getCvQueryOptions } from "@/queries/cvs";
import { PERSISTED } from "@/queries/persistence";
import { getRegionPaperSize, type PaperSize } from "@/templates/paper";
import { resolveTemplateId, type TemplateId } from "@/templates/styles";

const exportKeys = {
  paperSize: () => [PERSISTED, "paperSize"] as const,
  unsentTemplate: (cvId: string) => [...cvKeys.item(cvId), "unsentTemplate"] as const,
};

/** The last choice on this device, or else the usual size in the device's region. */
export function usePaperSize() {
  const queryClient = useQueryClient();
  const [{ regionCode }] = useLocales();
  const queryKey = exportKeys.paperSize();
  const { data: chosenSize } = useQuery<PaperSize>({ queryKey, queryFn: skipToken });
  return {
    paperSize: chosenSize ?? getRegionPaperSize(regionCode),
    setPaperSize: (paperSize: PaperSize) => void queryClient.setQueryData(queryKey, paperSize),
  };
}

function useUnsentTemplateId(cvId: string): TemplateId | null {
  const queryKey = exportKeys.unsentTemplate(cvId);
  return useQuery<TemplateId | null>({ queryKey, queryFn: skipToken }).data ?? null;
}

/** Returns the default template if `cvId` is null. */
export function useTemplateId(cvId: string | null): TemplateId {
  const unsentId = useUnsentTemplateId(cvId ?? "");
  const { data: cv } = useQuery({ ...getCvQueryOptions(cvId ?? ""), enabled: cvId !== null });
  return resolveTemplateId(unsentId ?? cv?.templateId);
}

/** Returns a setter that applies at once. The choice stays on the device until the CV stores it. */
export function useSetTemplateId(cvId: string): (templateId: TemplateId) => void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const unsentId = useUnsentTemplateId(cvId);
  const unsentKey = exportKeys.unsentTemplate(cvId);
  const { mutate: sendTemplateId } = useMutation({
    // Mutations in one scope run in order, so the last choice is the one stored.
    scope: { id: `template/${cvId}` },
    mutationFn: (templateId: TemplateId) => updateCv(cvId, { templateId }),
    onSuccess({ templateId }) {
      queryClient.setQueryData<Cv>(cvKeys.detail(cvId), (cv) => cv && { ...cv, templateId });
      if (queryClient.getQueryData(unsentKey) === templateId) {
        queryClient.setQueryData(unsentKey, null);
      }
    },
  });

  useEffect(() => {
    if (unsentId && isOnline) sendTemplateId(unsentId);
  }, [unsentId, isOnline, sendTemplateId]);

  return (templateId) => void queryClient.setQueryData(unsentKey, templateId);
}
