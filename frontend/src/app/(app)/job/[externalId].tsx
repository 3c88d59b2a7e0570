import { JobDetailScreen } from "@/components/jobs/JobDetailScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function JobDetailRoute() {
  const { externalId } = useRouteParams<{ externalId: string }>();
  return <JobDetailScreen key={externalId} externalId={externalId} />;
}
