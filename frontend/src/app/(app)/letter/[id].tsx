import { useLocalSearchParams } from "expo-router";

import { LetterScreen } from "@/components/letters/LetterScreen";

export default function LetterRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LetterScreen letterId={id} />;
}
