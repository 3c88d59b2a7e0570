import { NewApplicationScreen } from "@/components/tracker/form/NewApplicationScreen";
import type { NewApplicationParams } from "@/components/tracker/form/usePrefilledValues";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function NewApplicationRoute() {
  const params = useRouteParams<NewApplicationParams>();
  return <NewApplicationScreen params={params} />;
}
