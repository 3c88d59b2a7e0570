import { SetupScreen } from "@/components/interviews/setup/SetupScreen";
import type { SetupParams } from "@/components/interviews/setup/useSetupForm";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function InterviewSetupRoute() {
  const params = useRouteParams<SetupParams>();
  return <SetupScreen params={params} />;
}
