import { clsx } from "clsx";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import type { JobFilters } from "@/api/jobs";
import { Chip, IconButton, TextField } from "@/components/ui";
import { MAX_JOB_FIELD_LENGTH } from "@/constants/cvs";
import { colors } from "@/constants/theme";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useIsOnline } from "@/hooks/useIsOnline";

import { FilterSheet } from "./FilterSheet";
import { EMPTY_FILTERS, type FilterProps, MAX_AGE_OPTIONS } from "./jobFilters";

function listActiveFilters(filters: JobFilters, t: TFunction) {
  const maxAge = MAX_AGE_OPTIONS.find(({ days }) => days === filters.maxAgeDays);
  const labelledFilters: { name: keyof JobFilters; label: string }[] = [
    { name: "location", label: filters.location.trim() },
    { name: "isRemoteOnly", label: filters.isRemoteOnly ? t("jobs.remote") : "" },
    {
      name: "seniority",
      label: filters.seniority ? t(`common.seniority.${filters.seniority}`) : "",
    },
    { name: "maxAgeDays", label: maxAge ? t(maxAge.labelKey) : "" },
  ];
  return labelledFilters.filter(({ label }) => label !== "");
}

export function SearchControls({
  filters,
  onChange,
  isSearching,
}: FilterProps & { isSearching: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  const activeFilters = listActiveFilters(filters, t);
  const filterButton = (
    <>
      {isSearching && <ActivityIndicator aria-label={t("ui.loading")} color={colors.accent.text} />}
      <IconButton
        icon="options-outline"
        label={t("jobs.filters.title")}
        variant={activeFilters.length > 0 ? "accent" : "filled"}
        isDisabled={!isOnline}
        onPress={sheet.open}
      />
    </>
  );
  return (
    <View className="gap-row">
      <TextField
        label={t("jobs.search.keywords")}
        isLabelHidden
        placeholder={isOnline ? t("jobs.search.placeholder") : t("common.offline")}
        icon={isOnline ? "search" : "cloud-offline-outline"}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        maxLength={MAX_JOB_FIELD_LENGTH}
        editable={isOnline}
        hint={!isOnline && filters.keywords ? t("common.offline") : undefined}
        value={filters.keywords}
        onChangeText={(keywords) => onChange({ keywords })}
        action={filterButton}
      />
      {activeFilters.length > 0 && (
        <View className={clsx("flex-row flex-wrap gap-2", !isOnline && "opacity-60")}>
          {activeFilters.map(({ name, label }) =>
            isOnline ? (
              <Chip
                key={name}
                label={label}
                icon="close"
                tone="accent"
                accessibilityLabel={t("jobs.filters.remove", { filter: label })}
                onPress={() => onChange({ [name]: EMPTY_FILTERS[name] })}
              />
            ) : (
              <Chip key={name} label={label} />
            ),
          )}
        </View>
      )}
      <FilterSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        filters={filters}
        onChange={onChange}
      />
    </View>
  );
}
