import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { type PrintableCv, renderCvHtml } from "@/templates/cv";
import type { PaperSize } from "@/templates/paper";
import { TEMPLATE_IDS, type TemplateId } from "@/templates/styles";

import { PageThumbnail } from "./PageThumbnail";

/** The window width that four template names need on one row at the default text size. */
const MIN_SINGLE_ROW_WIDTH = 320;

interface TemplatePickerProps {
  cv: PrintableCv;
  paperSize: PaperSize;
  value: TemplateId;
  onChange: (templateId: TemplateId) => void;
}

export function TemplatePicker({ cv, paperSize, value, onChange }: TemplatePickerProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const fitsSingleRow = width >= MIN_SINGLE_ROW_WIDTH * fontScale;

  function renderOption(templateId: TemplateId) {
    const isSelected = templateId === value;
    const name = t(`export.templates.${templateId}`);
    return (
      <Touchable
        key={templateId}
        accessibilityRole="radio"
        accessibilityLabel={name}
        accessibilityHint={t(`export.templateHints.${templateId}`)}
        aria-checked={isSelected}
        className={clsx("gap-1.5 px-0.5", fitsSingleRow ? "w-1/4" : "w-1/2")}
        onPress={() => onChange(templateId)}
      >
        <View
          className={clsx(
            "rounded-[10px] border-2 p-0.5",
            isSelected ? "border-accent" : "border-background",
          )}
        >
          <PageThumbnail html={renderCvHtml(cv, templateId, { paperSize })} paperSize={paperSize} />
          {isSelected && (
            <View className="absolute bottom-1.5 end-1.5 rounded-full bg-accent p-0.5">
              <Icon name="checkmark" size={16} />
            </View>
          )}
        </View>
        <Text variant="captionStrong" tone={isSelected ? "accent" : "tertiary"} align="center">
          {name}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={t("export.template")}
      className="-mx-1.5 flex-row flex-wrap gap-y-row"
    >
      {TEMPLATE_IDS.map(renderOption)}
    </View>
  );
}
