import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui";

export function MicrophoneBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="mic-off-outline"
      title={t("interviews.microphone.title")}
      message={t("interviews.microphone.message")}
      action={{ label: t("interviews.microphone.openSettings"), onPress: openSettings }}
    />
  );
}
