import { useLocalSearchParams } from "expo-router";

import { ChangesScreen } from "@/components/tailoring/ChangesScreen";

export default function ChangesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ChangesScreen cvId={id} />;
}
