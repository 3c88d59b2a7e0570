import { clsx } from "clsx";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CvLine } from "@/api/cvs";
import type { AtsFix } from "@/api/reports";
import { Button, DocumentText, Icon, IconButton, Touchable } from "@/components/ui";
import { getLanguageDirection } from "@/utils/textDirection";

import { selectOpenFixes } from "../fixes";
import { FixNotes } from "../FixNotes";
import { RowInput } from "./RowInput";

const ROW_STYLES = {
  heading: { variant: "heading", tone: "accent" },
  name: { variant: "section", tone: "primary" },
  entry: { variant: "bodyStrong", tone: "primary" },
  bullet: { variant: "body", tone: "secondary" },
  text: { variant: "body", tone: "secondary" },
} as const;

/** Each value is a primitive or has a stable identity, which `memo` depends on. */
interface EditorRowProps {
  rowId: string;
  kind: CvLine["kind"] | "heading";
  text: string;
  /** Shown in place of an empty `text`. */
  placeholder: string;
  language: string;
  fixes: readonly AtsFix[] | undefined;
  isSelected: boolean;
  shouldFocus: boolean;
  onPress(rowId: string): void;
  onChangeText(rowId: string, text: string): void;
  onEmptyBackspace(): void;
  onAppendLine(sectionId: string): void;
  /** Undefined unless the row is selected and can be rewritten. */
  onRewrite?(rowId: string): void;
}

type RowContentProps = EditorRowProps & { openFixes: AtsFix[] };

function BulletGlyph({ language }: { language: string }) {
  return (
    <DocumentText aria-hidden language={language} tone="hint" className="py-2.5">
      •
    </DocumentText>
  );
}

function IdleRow({ rowId, kind, text, placeholder, language, ...props }: RowContentProps) {
  const { t } = useTranslation();
  const { variant, tone } = ROW_STYLES[kind];
  const fixCount = props.openFixes.length;
  const label = text.trim() || placeholder;
  return (
    <View
      className={clsx("flex-row items-center", kind === "heading" && "border-b border-border")}
      style={{ direction: getLanguageDirection(language) }}
    >
      <Touchable
        accessibilityLabel={label}
        accessibilityHint={fixCount > 0 ? t("editor.fixCount", { count: fixCount }) : undefined}
        onPress={() => props.onPress(rowId)}
        className="min-h-11 flex-1 flex-row gap-2"
      >
        {kind === "bullet" && <BulletGlyph language={language} />}
        <DocumentText
          language={language}
          variant={variant}
          tone={text.trim() ? tone : "hint"}
          className="flex-1 py-2.5"
        >
          {label}
        </DocumentText>
        {fixCount > 0 && (
          <View className="pt-3.5">
            <Icon name="bulb-outline" size={16} tone="warning" />
          </View>
        )}
      </Touchable>
      {kind === "heading" && (
        <View className="-mx-2.5">
          <IconButton
            icon="add"
            tone="hint"
            label={t("editor.section.appendLine", { section: label })}
            onPress={() => props.onAppendLine(rowId)}
          />
        </View>
      )}
    </View>
  );
}

function SelectedRow({ rowId, kind, text, language, onRewrite, ...props }: RowContentProps) {
  const { t } = useTranslation();
  const isHeading = kind === "heading";
  const changeText = (newText: string) => props.onChangeText(rowId, newText);
  return (
    <View className="-mx-3 rounded-card bg-accent-soft px-3">
      <View className="flex-row gap-2" style={{ direction: getLanguageDirection(language) }}>
        {kind === "bullet" && <BulletGlyph language={language} />}
        <RowInput
          label={isHeading ? t("editor.section.input") : t("editor.line.input")}
          placeholder={isHeading ? t("editor.emptyHeading") : props.placeholder}
          text={text}
          variant={ROW_STYLES[kind].variant}
          language={language}
          shouldFocus={props.shouldFocus}
          onChangeText={changeText}
          onEmptyBackspace={props.onEmptyBackspace}
        />
      </View>
      {(props.openFixes.length > 0 || onRewrite) && (
        <View className="gap-row border-t border-border py-3">
          <FixNotes fixes={props.openFixes} text={text} onChangeText={changeText} />
          {onRewrite && (
            <Button
              variant="text"
              size="compact"
              icon="sparkles"
              label={t("editor.rewrite.open")}
              onPress={() => onRewrite(rowId)}
              className="-mx-4 -my-2.5 self-start"
            />
          )}
        </View>
      )}
    </View>
  );
}

/** A line or a heading: text until it is selected, then an input with its fixes. */
export const EditorRow = memo(function EditorRow(props: EditorRowProps) {
  const RowContent = props.isSelected ? SelectedRow : IdleRow;
  return (
    <View className={clsx(props.kind === "heading" && "pb-1 pt-3")}>
      <RowContent {...props} openFixes={selectOpenFixes(props.fixes ?? [], props.text)} />
    </View>
  );
});
