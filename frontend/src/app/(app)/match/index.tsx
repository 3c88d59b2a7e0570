import { MatchFormScreen } from "@/components/match/MatchFormScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function MatchFormRoute() {
  const { cvId, jobDescriptionId } = useRouteParams<{
    cvId?: string;
    jobDescriptionId?: string;
  }>();
  return <MatchFormScreen cvId={cvId} jobDescriptionId={jobDescriptionId} />;
}
