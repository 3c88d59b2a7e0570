import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AtsFix } from "@/api/reports";
import { Text } from "@/components/ui";

import { FixNotes } from "../FixNotes";

/** The usage hint, and the fixes that belong to no row. Exporting resolves the layout fixes. */
export function DocumentAdvice({ fixes }: { fixes: readonly AtsFix[] }) {
  const { t } = useTranslation();
  const textFixes = fixes.filter(({ message }) => !message.key.startsWith("layout_"));
  return (
    <View className="gap-row pt-1">
      <Text variant="small" tone="hint">
        {t("editor.hint")}
      </Text>
      {textFixes.length > 0 && (
        <View className="gap-2 rounded-card bg-surface-subtle p-4">
          <Text accessibilityRole="header" variant="label">
            {t("editor.documentFixes")}
          </Text>
          <FixNotes fixes={textFixes} />
        </View>
      )}
    </View>
  );
}
