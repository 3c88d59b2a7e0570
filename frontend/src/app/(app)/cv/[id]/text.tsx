import { useLocalSearchParams } from "expo-router";

import { AtsTextScreen } from "@/components/report/AtsTextScreen";

export default function AtsTextRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AtsTextScreen cvId={id} />;
}
