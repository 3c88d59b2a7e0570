import {
  type NewApplicationParams,
  NewApplicationScreen,
} from "@/components/tracker/form/NewApplicationScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function NewApplicationRoute() {
  const params = useRouteParams<NewApplicationParams>();
  return <NewApplicationScreen params={params} />;
}
