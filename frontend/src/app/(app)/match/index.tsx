import { MatchFormScreen } from "@/components/match/MatchFormScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function MatchFormRoute() {
  const { cvId } = useRouteParams<{ cvId?: string }>();
  return <MatchFormScreen cvId={cvId} />;
}
