import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AtsFix } from "@/api/reports";
import { useAtsMessage } from "@/components/report/useAtsMessage";
import { Button, Icon, Text } from "@/components/ui";
import { useLayoutDirection } from "@/hooks/useLayoutDirection";
import { isolateText } from "@/utils/textDirection";

import { applyReplacement } from "./fixes";

interface FixNotesProps {
  fixes: readonly AtsFix[];
  /** The text of the row that the fixes belong to. */
  text?: string;
  onChangeText?(text: string): void;
}

export function FixNotes({ fixes, text = "", onChangeText }: FixNotesProps) {
  const { t } = useTranslation();
  const translateMessage = useAtsMessage();
  const direction = useLayoutDirection();

  return fixes.map((fix, index) => {
    const correctedText = applyReplacement(text, fix);
    const correction = String(fix.message.params.correction ?? correctedText);
    return (
      <View key={index} className="flex-row gap-2">
        <View className="pt-0.5">
          <Icon name="bulb-outline" size={16} tone="warning" />
        </View>
        <View className="flex-1 gap-2">
          <Text variant="small" tone="tertiary">
            {translateMessage(fix.message)}
          </Text>
          {correctedText !== null && (
            <Button
              variant="secondary"
              size="compact"
              icon="checkmark"
              label={t("editor.applyFix", { text: isolateText(correction, direction) })}
              onPress={() => onChangeText?.(correctedText)}
              className="max-w-full self-start"
            />
          )}
        </View>
      </View>
    );
  });
}
