import { useLocalSearchParams } from "expo-router";

import { MatchFormScreen } from "@/components/match/MatchFormScreen";

export default function MatchFormRoute() {
  const { cvId, jobDescriptionId } = useLocalSearchParams<{
    cvId?: string;
    jobDescriptionId?: string;
  }>();
  return <MatchFormScreen cvId={cvId} jobDescriptionId={jobDescriptionId} />;
}
