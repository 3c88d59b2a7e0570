import { useTranslation } from "react-i18next";

import { Text } from "./Text";

export function CharacterCounter({ length, limit }: { length: number; limit: number }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tone={length > limit ? "danger" : "hint"}>
      {t("ui.characterCount", { length, limit })}
    </Text>
  );
}
