import { ResultsScreen } from "@/components/interviews/results/ResultsScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function InterviewResultsRoute() {
  const { id } = useRouteParams<{ id: string }>();
  return <ResultsScreen key={id} interviewId={id} />;
}
