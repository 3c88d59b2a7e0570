import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";

export function NewLetterButton() {
  const { t } = useTranslation();
  return (
    <Button icon="add" label={t("letters.new.title")} onPress={() => router.push("/letter/new")} />
  );
}
