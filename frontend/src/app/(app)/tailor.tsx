import { useLocalSearchParams } from "expo-router";

import { TailorScreen } from "@/components/tailoring/TailorScreen";

export default function TailorRoute() {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return <TailorScreen matchId={matchId} />;
}
