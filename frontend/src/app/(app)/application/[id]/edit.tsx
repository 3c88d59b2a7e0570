import { useLocalSearchParams } from "expo-router";

import { EditApplicationScreen } from "@/components/tracker/form/EditApplicationScreen";

export default function EditApplicationRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditApplicationScreen key={id} applicationId={id} />;
}
