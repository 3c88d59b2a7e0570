import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, DocumentText, Section } from "@/components/ui";
import { getTextDirection } from "@/utils/textDirection";

/** The server's HTML conversion starts each list item with this prefix. */
const BULLET_PREFIX = "• ";
const COLLAPSED_LENGTH = 700;
const MIN_COLLAPSIBLE_LENGTH = 1_000;

function DescriptionLine({ line }: { line: string }) {
  const isBullet = line.startsWith(BULLET_PREFIX);
  if (line.trim() === "") return <View className="h-2" />;
  return (
    <View className="flex-row gap-2">
      {isBullet && (
        <DocumentText aria-hidden tone="accent">
          {BULLET_PREFIX.trim()}
        </DocumentText>
      )}
      <DocumentText selectable tone="secondary" className="shrink">
        {isBullet ? line.slice(BULLET_PREFIX.length) : line}
      </DocumentText>
    </View>
  );
}

/** Collapses a long description, so that the actions below it stay near. */
export function JobDescriptionSection({ description }: { description: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && description.length >= MIN_COLLAPSIBLE_LENGTH;
  const text = isCollapsed
    ? `${[...description].slice(0, COLLAPSED_LENGTH).join("").trimEnd()}…`
    : description;
  return (
    <Section title={t("jobs.detail.description")}>
      <View className="gap-1" style={{ direction: getTextDirection(description) }}>
        {text.split("\n").map((line, index) => (
          <DescriptionLine key={index} line={line} />
        ))}
      </View>
      {isCollapsed && (
        <Button
          label={t("jobs.gaps.showAll")}
          variant="secondary"
          size="compact"
          onPress={() => setIsExpanded(true)}
          className="self-start"
        />
      )}
    </Section>
  );
}
