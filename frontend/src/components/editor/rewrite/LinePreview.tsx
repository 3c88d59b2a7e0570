import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AtsFix } from "@/api/reports";
import { Button, DocumentText } from "@/components/ui";

import { selectOpenFixes } from "../fixes";
import { FixNotes } from "../FixNotes";

interface LinePreviewProps {
  text: string;
  language: string;
  fixes: readonly AtsFix[];
  onChangeText(text: string): void;
  onEdit(): void;
}

/** The line to rewrite, with the free alternatives: its fixes and manual editing. */
export function LinePreview({ text, language, fixes, onChangeText, onEdit }: LinePreviewProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-row rounded-card bg-surface-subtle p-4">
      <DocumentText language={language}>{text}</DocumentText>
      <FixNotes fixes={selectOpenFixes(fixes, text)} text={text} onChangeText={onChangeText} />
      <Button
        variant="text"
        size="compact"
        icon="create-outline"
        label={t("editor.rewrite.editManually")}
        onPress={onEdit}
        className="-mx-4 -my-2.5 self-start"
      />
    </View>
  );
}
