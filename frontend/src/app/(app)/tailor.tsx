import { TailorScreen } from "@/components/tailoring/TailorScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function TailorRoute() {
  const { matchId } = useRouteParams<{ matchId: string }>();
  return <TailorScreen matchId={matchId} />;
}
