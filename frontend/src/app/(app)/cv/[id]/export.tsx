import { ExportScreen } from "@/components/export/ExportScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function ExportRoute() {
  const { id } = useRouteParams<{ id: string }>();
  return <ExportScreen cvId={id} />;
}
