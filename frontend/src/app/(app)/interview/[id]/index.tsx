import { useLocalSearchParams } from "expo-router";

import { SessionScreen } from "@/components/interviews/session/SessionScreen";

export default function InterviewSessionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SessionScreen key={id} interviewId={id} />;
}
