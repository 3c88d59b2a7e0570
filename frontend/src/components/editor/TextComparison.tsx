import { clsx } from "clsx";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { type TextStyle, View } from "react-native";

import { DocumentText, Text } from "@/components/ui";
import { colors } from "@/constants/theme";
import { compareWords, type TextSegment } from "@/utils/wordDiff";

// A strikethrough or a heavier weight marks each change, so colour is not the only signal.
const REMOVED_STYLE: TextStyle = { textDecorationLine: "line-through" };
const ADDED_STYLE: TextStyle = { backgroundColor: colors.success.soft };
const CHANGE_PROPS = {
  old: { variant: "small", tone: "danger", style: REMOVED_STYLE },
  new: { variant: "label", tone: "success", style: ADDED_STYLE },
} as const;

interface VersionTextProps {
  version: "old" | "new";
  label: string;
  segments: TextSegment[];
  language: string;
  className?: string;
}

function VersionText({ version, label, segments, language, className }: VersionTextProps) {
  const isNew = version === "new";
  return (
    <View accessible className={clsx("gap-1", className)}>
      <Text variant="captionStrong" tone={isNew ? "accent" : "hint"}>
        {label}
      </Text>
      <DocumentText language={language} variant="small" tone={isNew ? "primary" : "tertiary"}>
        {segments.map(({ text, isChanged }, index) =>
          isChanged ? (
            <DocumentText key={index} language={language} {...CHANGE_PROPS[version]}>
              {text}
            </DocumentText>
          ) : (
            text
          ),
        )}
      </DocumentText>
    </View>
  );
}

interface TextComparisonProps {
  /** Null for an added line. */
  oldText: string | null;
  newText: string;
  newLabel: string;
  language: string;
  isSideBySide?: boolean;
}

/** Two versions of a line, with the changed words highlighted. */
export function TextComparison({
  oldText,
  newText,
  newLabel,
  language,
  isSideBySide = false,
}: TextComparisonProps) {
  const { t } = useTranslation();
  const { oldSegments, newSegments } = useMemo(
    () => compareWords(oldText ?? "", newText),
    [oldText, newText],
  );
  const columnClasses = "flex-1 rounded-card border bg-surface-subtle p-3";
  return (
    <View className={isSideBySide ? "flex-row gap-2" : "gap-row"}>
      {oldText !== null && (
        <VersionText
          version="old"
          label={t("editor.rewrite.original")}
          segments={oldSegments}
          language={language}
          className={clsx(isSideBySide && [columnClasses, "border-transparent"])}
        />
      )}
      <VersionText
        version="new"
        label={newLabel}
        segments={newSegments}
        language={language}
        className={clsx(isSideBySide && [columnClasses, "border-accent"])}
      />
    </View>
  );
}
