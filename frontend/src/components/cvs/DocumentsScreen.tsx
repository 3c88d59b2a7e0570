import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LetterList } from "@/components/letters/LetterList";
import { NewLetterButton } from "@/components/letters/NewLetterButton";
import { Screen, SegmentedControl } from "@/components/ui";

import { CvList } from "./CvList";
import { useCvListFooter } from "./useCvListFooter";

/** The CVs tab, with its Letters sub-tab. */
export function DocumentsScreen() {
  const { t } = useTranslation();
  const [subTab, setSubTab] = useState<"cvs" | "letters">("cvs");
  const cvListFooter = useCvListFooter();
  return (
    <Screen
      variant="tab"
      title={t("common.tabs.cvs")}
      isScrollable={false}
      footer={subTab === "cvs" ? cvListFooter : <NewLetterButton />}
    >
      <View className="px-gutter pb-2">
        <SegmentedControl
          label={t("letters.documentType")}
          options={[
            { value: "cvs", label: t("letters.subTabs.cvs") },
            { value: "letters", label: t("letters.subTabs.letters") },
          ]}
          value={subTab}
          onChange={setSubTab}
        />
      </View>
      {subTab === "cvs" ? <CvList /> : <LetterList />}
    </Screen>
  );
}
