import { useLocalSearchParams } from "expo-router";

import { EditorScreen } from "@/components/editor/EditorScreen";

export default function EditorRoute() {
  const { id, lineId } = useLocalSearchParams<{ id: string; lineId?: string }>();
  return <EditorScreen key={lineId} cvId={id} initialRowId={lineId} />;
}
