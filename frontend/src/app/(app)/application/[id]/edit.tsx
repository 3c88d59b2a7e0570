import { EditApplicationScreen } from "@/components/tracker/form/EditApplicationScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function EditApplicationRoute() {
  const { id } = useRouteParams<{ id: string }>();
  return <EditApplicationScreen key={id} applicationId={id} />;
}
