import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CvLine, CvSection } from "@/api/cvs";
import { Badge, Card, DocumentText, type TextVariant, type Tone } from "@/components/ui";
import { useLayoutDirection } from "@/hooks/useLayoutDirection";
import { getLanguageDirection } from "@/utils/textDirection";

const BULLET_GLYPH = "•";
const LINE_STYLES: Record<CvLine["kind"], { variant: TextVariant; tone: Tone }> = {
  name: { variant: "heading", tone: "primary" },
  entry: { variant: "label", tone: "primary" },
  bullet: { variant: "small", tone: "tertiary" },
  text: { variant: "small", tone: "tertiary" },
};

export function ExtractedSection({ section, language }: { section: CvSection; language: string }) {
  const { t } = useTranslation();
  const hasLayoutDirection = useLayoutDirection() === getLanguageDirection(language);
  const { kind, heading, items } = section;
  return (
    <Card>
      <Badge
        tone={kind === "other" ? "warning" : "accent"}
        label={t(`report.atsText.kinds.${kind}`)}
      />
      {heading !== "" && (
        <DocumentText accessibilityRole="header" variant="heading" language={language}>
          {heading}
        </DocumentText>
      )}
      <View className="gap-1.5">
        {items.map((line, index) => (
          <View
            key={line.id}
            className={clsx(
              "gap-2",
              hasLayoutDirection ? "flex-row" : "flex-row-reverse",
              line.kind === "entry" && items[index - 1]?.kind === "bullet" && "pt-row",
            )}
          >
            {line.kind === "bullet" && (
              <DocumentText aria-hidden language={language} {...LINE_STYLES.bullet}>
                {BULLET_GLYPH}
              </DocumentText>
            )}
            <DocumentText
              selectable
              language={language}
              className="flex-1"
              {...LINE_STYLES[line.kind]}
            >
              {line.text}
            </DocumentText>
          </View>
        ))}
      </View>
    </Card>
  );
}
