import { MatchResultScreen } from "@/components/match/MatchResultScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function MatchResultRoute() {
  const { id } = useRouteParams<{ id: string }>();
  return <MatchResultScreen matchId={id} />;
}
