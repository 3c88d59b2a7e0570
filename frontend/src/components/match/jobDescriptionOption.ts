import type { JobDescription } from "@/api/jobDescriptions";
import type { Option } from "@/components/ui";
import type { Formatters } from "@/utils/formatters";

const EXCERPT_PATTERN = /^.{0,50}/u;

/** A post that was saved without a title is named by the start of its first line. */
export function createJobDescriptionOption(
  { id, title, company, text, createdAt }: JobDescription,
  { formatDate, formatDetails }: Formatters,
): Option<string> {
  return {
    value: id,
    label: title || `${EXCERPT_PATTERN.exec(text)?.[0].trim()}…`,
    description: formatDetails([company, formatDate(createdAt)]),
  };
}
