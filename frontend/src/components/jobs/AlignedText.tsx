import type { ComponentProps } from "react";

import { DocumentText } from "@/components/ui";
import { useLayoutDirection } from "@/hooks/useLayoutDirection";
import { getTextDirection } from "@/utils/textDirection";

/** Keeps the text's own direction, but aligns its lines with the start of the interface. */
export function AlignedText(props: ComponentProps<typeof DocumentText> & { children: string }) {
  const isLayoutDirection = useLayoutDirection() === getTextDirection(props.children);
  return <DocumentText align={isLayoutDirection ? "start" : "end"} {...props} />;
}
