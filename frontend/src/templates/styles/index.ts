import { BASE_CSS } from "./base";
import { CLASSIC_CSS } from "./classic";
import { COMPACT_CSS } from "./compact";
import { EXECUTIVE_CSS } from "./executive";
import { MODERN_CSS } from "./modern";

export const TEMPLATE_IDS = ["classic", "modern", "executive", "compact"] as const;

export type TemplateId = (typeof TEMPLATE_IDS)[number];

const DEFAULT_TEMPLATE_ID: TemplateId = "classic";

const CSS_BY_TEMPLATE: Record<TemplateId, string> = {
  classic: CLASSIC_CSS,
  modern: MODERN_CSS,
  executive: EXECUTIVE_CSS,
  compact: COMPACT_CSS,
};

/** Returns the default for an unknown `storedId`, which a newer app version can have saved. */
export function resolveTemplateId(storedId: string | undefined): TemplateId {
  return TEMPLATE_IDS.find((templateId) => templateId === storedId) ?? DEFAULT_TEMPLATE_ID;
}

export function getTemplateCss(templateId: TemplateId): string {
  return BASE_CSS + CSS_BY_TEMPLATE[templateId];
}
