import type { TFunction } from "i18next";

import type { CvSection } from "@/api/cvs";
import type { IconName } from "@/components/ui";

export type SectionKind = CvSection["kind"];

const SECTION_ICONS: Record<SectionKind, IconName> = {
  summary: "reader-outline",
  experience: "briefcase-outline",
  education: "school-outline",
  skills: "construct-outline",
  projects: "rocket-outline",
  certifications: "ribbon-outline",
  languages: "language-outline",
  awards: "trophy-outline",
  publications: "book-outline",
  volunteering: "heart-outline",
  interests: "bicycle-outline",
  references: "people-outline",
  contact: "call-outline",
  other: "ellipsis-horizontal",
};

export function listSectionKindOptions(t: TFunction) {
  return (Object.keys(SECTION_ICONS) as SectionKind[]).map((kind) => ({
    value: kind,
    label: t(`editor.sectionKinds.${kind}`),
    icon: SECTION_ICONS[kind],
  }));
}
