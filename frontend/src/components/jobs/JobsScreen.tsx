import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen, SegmentedControl } from "@/components/ui";

import { EMPTY_FILTERS } from "./jobFilters";
import { JobSearch } from "./JobSearch";
import { ShortlistView } from "./ShortlistView";

/** The Jobs tab, with its Shortlist sub-tab. */
export function JobsScreen() {
  const { t } = useTranslation();
  const [subTab, setSubTab] = useState<"search" | "shortlist">("search");
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  return (
    <Screen variant="tab" title={t("common.tabs.jobs")} isScrollable={false}>
      <View className="px-gutter pb-2">
        <SegmentedControl
          label={t("jobs.listType")}
          options={[
            { value: "search", label: t("jobs.subTabs.search") },
            { value: "shortlist", label: t("jobs.subTabs.shortlist") },
          ]}
          value={subTab}
          onChange={setSubTab}
        />
      </View>
      {subTab === "search" ? (
        <JobSearch
          filters={filters}
          onChange={(changes) => setFilters((current) => ({ ...current, ...changes }))}
          onOpenShortlist={() => setSubTab("shortlist")}
        />
      ) : (
        <ShortlistView onOpenSearch={() => setSubTab("search")} />
      )}
    </Screen>
  );
}
