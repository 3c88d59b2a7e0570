import { EditorScreen } from "@/components/editor/EditorScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function EditorRoute() {
  const { id, lineId } = useRouteParams<{ id: string; lineId?: string }>();
  return <EditorScreen key={lineId} cvId={id} initialRowId={lineId} />;
}
