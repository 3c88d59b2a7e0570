import { useLocalSearchParams } from "expo-router";

import { SetupScreen } from "@/components/interviews/setup/SetupScreen";
import type { SetupParams } from "@/components/interviews/setup/useSetupForm";

export default function InterviewSetupRoute() {
  const params = useLocalSearchParams<SetupParams>();
  return <SetupScreen params={params} />;
}
