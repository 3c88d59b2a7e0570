import type { Option, OptionValue } from "./option";

// Combining accents, spaces and hyphens, so that "backend" finds "Back-end".
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036F\s-]/g;

function normalizeSearchText(text: string): string {
  return text.normalize("NFKD").replace(IGNORED_CHARACTER_PATTERN, "").toLowerCase();
}

/** Returns the options whose label or description contains `query`, the selected one first. */
export function searchOptions<Value extends OptionValue>(
  options: readonly Option<Value>[],
  query: string,
  selectedValue: Value | null,
): Option<Value>[] {
  const normalizedQuery = normalizeSearchText(query);
  const matches = options.filter(({ label, description = "" }) =>
    normalizeSearchText(label + description).includes(normalizedQuery),
  );
  return [
    ...matches.filter((option) => option.value === selectedValue),
    ...matches.filter((option) => option.value !== selectedValue),
  ];
}
