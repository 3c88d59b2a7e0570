import { AtsTextScreen } from "@/components/report/AtsTextScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function AtsTextRoute() {
  const { id } = useRouteParams<{ id: string }>();
  return <AtsTextScreen cvId={id} />;
}
