import { ApplicationScreen } from "@/components/tracker/detail/ApplicationScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function ApplicationRoute() {
  const { id } = useRouteParams<{ id: string }>();
  return <ApplicationScreen key={id} applicationId={id} />;
}
