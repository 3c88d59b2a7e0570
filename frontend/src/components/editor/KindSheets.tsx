import { useTranslation } from "react-i18next";

import { type Option, OptionSheet } from "@/components/ui";
import {
  mergeSection,
  type RowLocation,
  splitSection,
  updateLine,
  updateSection,
} from "@/utils/cvEdits";

import { listSectionKindOptions, type SectionKind } from "./sectionKinds";
import type { CvEditor } from "./useCvEditor";

const LINE_KINDS = [
  { value: "bullet", icon: "list-outline" },
  { value: "entry", icon: "briefcase-outline" },
  { value: "text", icon: "reorder-three-outline" },
  { value: "name", icon: "person-outline" },
  { value: "heading", icon: "bookmark-outline" },
] as const;

interface KindSheetProps {
  editor: CvEditor;
  row: RowLocation;
  onClose(): void;
}

export function LineKindSheet({ editor, row: { line }, onClose }: KindSheetProps) {
  const { t } = useTranslation();
  if (!line) return null;
  const options = LINE_KINDS.map(({ value, icon }) => ({
    value,
    icon,
    label: t(`editor.lineKinds.${value}.label`),
    description: t(`editor.lineKinds.${value}.description`),
  }));
  return (
    <OptionSheet
      isOpen
      onClose={onClose}
      title={t("editor.line.kind")}
      options={options}
      value={line.kind}
      onChange={(kind) =>
        editor.editSections((sections) =>
          kind === "heading"
            ? splitSection(sections, line.id)
            : updateLine(sections, line.id, { kind }),
        )
      }
    />
  );
}

export function SectionKindSheet({ editor, row, onClose }: KindSheetProps) {
  const { t } = useTranslation();
  const { section, sectionIndex } = row;
  const options: Option<SectionKind | "none">[] = listSectionKindOptions(t);
  if (sectionIndex > 0) {
    options.push({
      value: "none",
      icon: "git-merge-outline",
      label: t("editor.section.merge"),
      description: t("editor.section.mergeDescription"),
    });
  }
  return (
    <OptionSheet
      isOpen
      onClose={onClose}
      title={t("editor.section.kind")}
      options={options}
      value={section.kind}
      onChange={(kind) =>
        editor.editSections((sections) =>
          kind === "none"
            ? mergeSection(sections, section.id)
            : updateSection(sections, section.id, { kind }),
        )
      }
    />
  );
}
