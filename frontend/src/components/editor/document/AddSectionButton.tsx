import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";

import { ActionSheet, Button } from "@/components/ui";
import { useDisclosure } from "@/hooks/useDisclosure";

import { listSectionKindOptions, type SectionKind } from "../sectionKinds";
import type { CvEditor } from "../useCvEditor";

export function AddSectionButton({ editor, language }: { editor: CvEditor; language: string }) {
  const { t, i18n } = useTranslation();
  const sheet = useDisclosure();

  function addSection(kind: SectionKind, kindLabel: string): void {
    // The label is in the interface language, so it is a valid heading only for a CV in the same.
    const heading = kind !== "other" && i18n.language === language ? kindLabel : "";
    const section = { id: randomUUID(), kind, heading, items: [] };
    editor.editSections((sections) => [...sections, section]);
    editor.selectRow(section.id);
  }

  return (
    <>
      <Button
        variant="secondary"
        size="compact"
        icon="add"
        label={t("editor.section.add")}
        onPress={sheet.open}
        className="mt-section self-center"
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("editor.section.add")}
        actions={listSectionKindOptions(t).map(({ value, label, icon }) => ({
          label,
          icon,
          onPress: () => addSection(value, label),
        }))}
      />
    </>
  );
}
