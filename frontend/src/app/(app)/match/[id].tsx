import { useLocalSearchParams } from "expo-router";

import { MatchResultScreen } from "@/components/match/MatchResultScreen";

export default function MatchResultRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MatchResultScreen matchId={id} />;
}
