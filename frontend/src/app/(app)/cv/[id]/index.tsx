import { ReportScreen } from "@/components/report/ReportScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function ReportRoute() {
  const { id } = useRouteParams<{ id: string }>();
  return <ReportScreen cvId={id} />;
}
