import { LetterScreen } from "@/components/letters/LetterScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function LetterRoute() {
  const { id } = useRouteParams<{ id: string }>();
  return <LetterScreen letterId={id} />;
}
