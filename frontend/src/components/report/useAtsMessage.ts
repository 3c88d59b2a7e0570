import { useTranslation } from "react-i18next";

import type { AtsMessage } from "@/api/reports";
import { useLayoutDirection } from "@/hooks/useLayoutDirection";
import { isolateText } from "@/utils/textDirection";

/** Returns a function that translates the message of a fix, passed check or notice. */
export function useAtsMessage(): (message: AtsMessage) => string {
  const { t } = useTranslation();
  const direction = useLayoutDirection();

  return function translateMessage({ key, params }) {
    const entries = Object.entries(params).map(
      ([name, value]) =>
        [name, typeof value === "string" ? isolateText(value, direction) : value] as const,
    );
    // A newer server can send a key that this version of the app lacks.
    return t(`fixes.${key}`, t("report.unknownMessage"), Object.fromEntries(entries));
  };
}
