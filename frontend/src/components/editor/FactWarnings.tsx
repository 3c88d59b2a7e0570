import { useTranslation } from "react-i18next";

import type { FactWarning } from "@/api/rewrites";
import { Banner } from "@/components/ui";
import { useLayoutDirection } from "@/hooks/useLayoutDirection";
import { isolateText } from "@/utils/textDirection";

/** Names the figures, skills and names in generated text that its source lacks. */
export function FactWarnings({ warnings }: { warnings: readonly FactWarning[] }) {
  const { t } = useTranslation();
  const direction = useLayoutDirection();
  if (warnings.length === 0) return null;
  const messages = warnings.map(({ key, value }) =>
    t(`editor.warnings.${key}`, { value: isolateText(value, direction) }),
  );
  return <Banner tone="warning" message={messages.join("\n\n")} />;
}
