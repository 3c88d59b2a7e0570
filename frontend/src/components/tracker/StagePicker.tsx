import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import type { Stage } from "@/api/applications";
import { Field, Touchable } from "@/components/ui";
import { STAGES } from "@/constants/tracker";

import { StageTile } from "./StageTile";

/** The window width that three tiles need for a long word at the default text size. */
const MIN_THREE_COLUMN_WIDTH = 360;

interface StagePickerProps {
  value: Stage;
  onChange: (stage: Stage) => void;
}

export function StagePicker({ value, onChange }: StagePickerProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const label = t("tracker.fields.stage");
  const flexBasis = width / fontScale >= MIN_THREE_COLUMN_WIDTH ? "30%" : "45%";
  return (
    <Field label={label}>
      <View
        accessibilityRole="radiogroup"
        accessibilityLabel={label}
        className="flex-row flex-wrap gap-2"
      >
        {STAGES.map((stage) => (
          <Touchable
            key={stage}
            accessibilityRole="radio"
            accessibilityLabel={t(`tracker.stages.${stage}`)}
            aria-checked={stage === value}
            onPress={() => onChange(stage)}
            className="min-h-14 grow"
            style={{ flexBasis }}
          >
            <StageTile stage={stage} isSelected={stage === value} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
