import { useLocalSearchParams } from "expo-router";

import { type NewLetterParams, NewLetterScreen } from "@/components/letters/NewLetterScreen";

export default function NewLetterRoute() {
  return <NewLetterScreen {...useLocalSearchParams<NewLetterParams>()} />;
}
