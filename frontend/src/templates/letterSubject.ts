import type { Language } from "@/locales/languages";

import { removeGenderMarker } from "./jobTitle";

interface SubjectFormat {
  withoutTitle: string;
  formatWithTitle: (jobTitle: string) => string;
}

/** Not in the locale files: a letter's language is independent of the interface language. */
const SUBJECT_FORMATS: Record<string, SubjectFormat> = {
  en: { withoutTitle: "Job application", formatWithTitle: (title) => `Application for ${title}` },
  es: {
    withoutTitle: "Solicitud de empleo",
    formatWithTitle: (title) => `Candidatura al puesto de ${title}`,
  },
  fr: {
    withoutTitle: "Objet : candidature",
    formatWithTitle: (title) => `Objet : candidature – ${title}`,
  },
  de: { withoutTitle: "Bewerbung", formatWithTitle: (title) => `Bewerbung als ${title}` },
  pt: { withoutTitle: "Candidatura", formatWithTitle: (title) => `Candidatura à vaga de ${title}` },
  ar: {
    withoutTitle: "الموضوع: طلب توظيف",
    formatWithTitle: (title) => `الموضوع: التقدم لوظيفة ${title}`,
  },
  hi: {
    withoutTitle: "विषय: नौकरी के लिए आवेदन",
    formatWithTitle: (title) => `विषय: ${title} पद के लिए आवेदन`,
  },
  zh: { withoutTitle: "求职信", formatWithTitle: (title) => `应聘${title}职位` },
  ja: {
    withoutTitle: "求人への応募について",
    formatWithTitle: (title) => `${title}職への応募について`,
  },
  ko: { withoutTitle: "입사 지원", formatWithTitle: (title) => `${title} 직무 지원` },
  ru: {
    withoutTitle: "Отклик на вакансию",
    formatWithTitle: (title) => `Отклик на вакансию «${title}»`,
  },
} satisfies Record<Language, SubjectFormat>;

/** In an unsupported `language` the subject is `jobTitle` alone, which can be empty. */
export function formatLetterSubject(jobTitle: string, language: string): string {
  const format = SUBJECT_FORMATS[language];
  const title = removeGenderMarker(jobTitle);
  if (!format) return title;
  return title ? format.formatWithTitle(title) : format.withoutTitle;
}
