import { SessionScreen } from "@/components/interviews/session/SessionScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function InterviewSessionRoute() {
  const { id } = useRouteParams<{ id: string }>();
  return <SessionScreen key={id} interviewId={id} />;
}
