import type { Language } from "@/locales/languages";

interface DocumentLabels {
  cv: string;
  letter: string;
}

const ENGLISH_LABELS: DocumentLabels = { cv: "CV", letter: "Cover letter" };

const LABELS_BY_LANGUAGE: Record<string, DocumentLabels> = {
  en: ENGLISH_LABELS,
  es: { cv: "CV", letter: "Carta de presentación" },
  fr: { cv: "CV", letter: "Lettre de motivation" },
  de: { cv: "Lebenslauf", letter: "Anschreiben" },
  pt: { cv: "Currículo", letter: "Carta de apresentação" },
  ar: { cv: "السيرة الذاتية", letter: "خطاب التقديم" },
  hi: { cv: "रिज़्यूमे", letter: "कवर लेटर" },
  zh: { cv: "简历", letter: "求职信" },
  ja: { cv: "職務経歴書", letter: "カバーレター" },
  ko: { cv: "이력서", letter: "자기소개서" },
  ru: { cv: "Резюме", letter: "Сопроводительное письмо" },
} satisfies Record<Language, DocumentLabels>;

/** Returns the words for file names, which employers read in the document's `language`. */
export function getDocumentLabels(language: string): DocumentLabels {
  return LABELS_BY_LANGUAGE[language] ?? ENGLISH_LABELS;
}
