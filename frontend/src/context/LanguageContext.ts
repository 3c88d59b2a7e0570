import { createContext, use } from "react";

import type { Language } from "@/locales/languages";

/** Null means that the interface follows the device language. */
export type LanguageChoice = Language | null;

interface LanguageSetting {
  choice: LanguageChoice;
  deviceLanguage: Language;
  /** Stores `choice` on the device and applies it. A change of direction reloads the app. */
  saveChoice(choice: LanguageChoice): Promise<void>;
}

export const LanguageContext = createContext<LanguageSetting | null>(null);

export function useLanguageSetting(): LanguageSetting {
  const setting = use(LanguageContext);
  if (!setting) {
    throw new Error("useLanguageSetting was called outside LanguageProvider");
  }
  return setting;
}
