import type { AtsFix } from "@/api/reports";

/** Returns the route on which the user resolves `fix`. Exporting replaces the file's layout. */
export function getFixDestination(
  cvId: string,
  { message, lineId }: Pick<AtsFix, "message" | "lineId">,
): string {
  if (message.key.startsWith("layout_")) return `/cv/${cvId}/export`;
  return lineId === null
    ? `/cv/${cvId}/edit`
    : `/cv/${cvId}/edit?lineId=${encodeURIComponent(lineId)}`;
}
