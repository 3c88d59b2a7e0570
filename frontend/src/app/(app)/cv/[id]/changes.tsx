import { ChangesScreen } from "@/components/tailoring/ChangesScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function ChangesRoute() {
  const { id } = useRouteParams<{ id: string }>();
  return <ChangesScreen cvId={id} />;
}
