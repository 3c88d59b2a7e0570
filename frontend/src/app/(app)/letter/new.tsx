import { type NewLetterParams, NewLetterScreen } from "@/components/letters/NewLetterScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function NewLetterRoute() {
  return <NewLetterScreen {...useRouteParams<NewLetterParams>()} />;
}
