import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ChipGroup, Sheet, SwitchRow, TextField } from "@/components/ui";
import { MAX_JOB_FIELD_LENGTH } from "@/constants/cvs";
import { INTERVIEW_SENIORITIES } from "@/constants/interviews";

import { type FilterProps, MAX_AGE_OPTIONS } from "./jobFilters";

const ANY = "any" as const;

function LocationField({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  // Props reach a sheet's portal one render late, which would move the cursor while typing.
  const [location, setLocation] = useState(filters.location);
  return (
    <TextField
      label={t("jobs.filters.location")}
      placeholder={t("jobs.filters.locationPlaceholder")}
      icon="location-outline"
      autoCorrect={false}
      maxLength={MAX_JOB_FIELD_LENGTH}
      returnKeyType="done"
      value={location}
      onChangeText={(text) => {
        setLocation(text);
        onChange({ location: text });
      }}
    />
  );
}

interface FilterSheetProps extends FilterProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Each change applies at once, so closing the sheet loses nothing. */
export function FilterSheet({ filters, onChange, isOpen, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("jobs.filters.title")}>
      <LocationField filters={filters} onChange={onChange} />
      <SwitchRow
        label={t("jobs.filters.remoteOnly")}
        icon="globe-outline"
        value={filters.isRemoteOnly}
        onChange={(isRemoteOnly) => onChange({ isRemoteOnly })}
      />
      <ChipGroup
        label={t("jobs.filters.seniority")}
        options={[
          { value: ANY, label: t("jobs.filters.anySeniority") },
          ...INTERVIEW_SENIORITIES.map((value) => ({
            value,
            label: t(`common.seniority.${value}`),
          })),
        ]}
        value={filters.seniority ?? ANY}
        onChange={(value) => onChange({ seniority: value === ANY ? null : value })}
      />
      <ChipGroup<number | typeof ANY>
        label={t("jobs.filters.postedWithin")}
        options={[
          { value: ANY, label: t("jobs.filters.anyTime") },
          ...MAX_AGE_OPTIONS.map(({ days, labelKey }) => ({ value: days, label: t(labelKey) })),
        ]}
        value={filters.maxAgeDays ?? ANY}
        onChange={(value) => onChange({ maxAgeDays: value === ANY ? null : value })}
      />
      <Button label={t("jobs.filters.showJobs")} onPress={onClose} className="mt-row" />
    </Sheet>
  );
}
