import { useLocalSearchParams } from "expo-router";

import { ResultsScreen } from "@/components/interviews/results/ResultsScreen";

export default function InterviewResultsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ResultsScreen key={id} interviewId={id} />;
}
