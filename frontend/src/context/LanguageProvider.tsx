import AsyncStorage from "@react-native-async-storage/async-storage";
import { useLocales } from "expo-localization";
import { type PropsWithChildren, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { View } from "react-native";

import { type LanguageChoice, LanguageContext } from "@/context/LanguageContext";
import { activateLanguage, i18n } from "@/locales/i18n";
import { getDeviceLanguage, isSupportedLanguage, type Language } from "@/locales/languages";
import { applyLayoutDirection } from "@/services/layoutDirection";
import { getLanguageDirection } from "@/utils/textDirection";

const CHOICE_KEY = "language/choice";

function logFailure(error: unknown): void {
  console.warn("Failed to apply the language setting", error);
}

async function readChoice(): Promise<LanguageChoice> {
  const storedValue = await AsyncStorage.getItem(CHOICE_KEY).catch(logFailure);
  return isSupportedLanguage(storedValue) ? storedValue : null;
}

function writeChoice(choice: LanguageChoice): Promise<void> {
  return choice ? AsyncStorage.setItem(CHOICE_KEY, choice) : AsyncStorage.removeItem(CHOICE_KEY);
}

async function applyLanguage(language: Language): Promise<void> {
  await activateLanguage(language);
  await applyLayoutDirection(getLanguageDirection(language)).catch(logFailure);
}

/** Applies the chosen language, or else the device's. Renders nothing until it is active. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const deviceLanguage = getDeviceLanguage(useLocales());
  const [choice, setChoice] = useState<LanguageChoice>();
  const [isReady, setIsReady] = useState(false);
  const isChoiceRead = choice !== undefined;
  const language = choice ?? deviceLanguage;

  useEffect(() => void readChoice().then(setChoice), []);

  useEffect(() => {
    if (isChoiceRead) void applyLanguage(language).then(() => setIsReady(true));
  }, [isChoiceRead, language]);

  async function saveChoice(newChoice: LanguageChoice): Promise<void> {
    await writeChoice(newChoice);
    setChoice(newChoice);
  }

  if (!isChoiceRead || !isReady) {
    return null;
  }
  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={{ choice, deviceLanguage, saveChoice }}>
        {/* Mirrors the app's own views even where the native direction cannot change. */}
        <View testID="layout-root" style={{ flex: 1, direction: getLanguageDirection(language) }}>
          {children}
        </View>
      </LanguageContext>
    </I18nextProvider>
  );
}
