import { useTranslation } from "react-i18next";

import { ListRow, type Option, OptionSheet, useConfirm, useErrorToast } from "@/components/ui";
import { useLanguageSetting } from "@/context/LanguageContext";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useLayoutDirection } from "@/hooks/useLayoutDirection";
import { ENDONYMS, LANGUAGE_OPTIONS } from "@/locales/languageOptions";
import type { Language } from "@/locales/languages";
import { useChooseLanguageMutation } from "@/queries/language";
import { getLanguageDirection } from "@/utils/textDirection";

type OptionValue = Language | "device";

export function LanguageRow() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const sheet = useDisclosure();
  const direction = useLayoutDirection();
  const { choice, deviceLanguage } = useLanguageSetting();
  const chooseLanguage = useChooseLanguageMutation();

  const deviceOption: Option<OptionValue> = {
    value: "device",
    label: t("account.language.useDevice"),
    description: ENDONYMS[deviceLanguage],
  };

  function confirmRestart(): Promise<boolean> {
    return confirm({
      title: t("account.language.restartTitle"),
      message: t("account.language.restartMessage"),
      confirmLabel: t("account.language.restart"),
    });
  }

  async function selectOption(value: OptionValue): Promise<void> {
    const newChoice = value === "device" ? null : value;
    const keepsDirection = getLanguageDirection(newChoice ?? deviceLanguage) === direction;
    if (keepsDirection || (await confirmRestart())) {
      chooseLanguage.mutate(newChoice, { onError: showError });
    }
  }

  return (
    <>
      <ListRow
        icon="language"
        title={t("account.language.title")}
        value={ENDONYMS[choice ?? deviceLanguage]}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("account.language.title")}
        options={[deviceOption, ...LANGUAGE_OPTIONS]}
        value={choice ?? "device"}
        onChange={selectOption}
      />
    </>
  );
}
