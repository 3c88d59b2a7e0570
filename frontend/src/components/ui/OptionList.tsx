import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { ListRow } from "./ListRow";
import type { ChoiceProps, OptionValue } from "./option";
import { searchOptions } from "./searchOptions";
import { Text } from "./Text";
import { TextField } from "./TextField";

const MAX_SEARCH_RESULT_COUNT = 30;

export interface OptionListProps<Value extends OptionValue> extends ChoiceProps<Value> {
  isSearchable?: boolean;
}

export function OptionList<Value extends OptionValue>({
  options,
  value,
  onChange,
  isSearchable = false,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const [query, setQuery] = useState("");
  const matches = isSearchable ? searchOptions(options, query, value) : options;
  const visibleOptions = isSearchable ? matches.slice(0, MAX_SEARCH_RESULT_COUNT) : matches;
  return (
    // The minimum height stops the sheet from resizing on each keystroke.
    <View className="gap-2" style={isSearchable ? { minHeight: windowHeight } : undefined}>
      {isSearchable && (
        <TextField
          label={t("ui.search")}
          placeholder={t("ui.search")}
          isLabelHidden
          icon="search"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
          className="pb-2"
        />
      )}
      {visibleOptions.map((option) => (
        <ListRow
          key={option.value}
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {(matches.length === 0 || visibleOptions.length < matches.length) && (
        <Text variant="small" tone="tertiary" align="center" className="py-4">
          {matches.length === 0 ? t("ui.noOptions") : t("ui.searchForMore")}
        </Text>
      )}
    </View>
  );
}
