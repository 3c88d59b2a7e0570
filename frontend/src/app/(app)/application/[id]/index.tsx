import { useLocalSearchParams } from "expo-router";

import { ApplicationScreen } from "@/components/tracker/detail/ApplicationScreen";

export default function ApplicationRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ApplicationScreen key={id} applicationId={id} />;
}
