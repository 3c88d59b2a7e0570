import { readTranslations } from "../../dev/localeFiles";

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;
const COUNT_PLACEHOLDER_PATTERN = /^\{\{count\b/;
const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, count) => count);

type Strings = Record<string, string>;

function flattenStrings(node, prefix = ""): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === "string"
      ? [[prefix + name, value]]
      : flattenStrings(value, `${prefix}${name}.`),
  );
}

/** Returns the strings of `language` by full key, such as `common.tabs.cvs`. */
export function readStrings(language: string): Strings {
  return Object.fromEntries(flattenStrings(readTranslations(language)));
}

function removePluralSuffix(key: string) {
  return key.replace(PLURAL_SUFFIX_PATTERN, "");
}

/** Returns the keys that source code passes to `t`. */
export function listBaseKeys(strings: Strings) {
  return [...new Set(Object.keys(strings).map(removePluralSuffix))];
}

function listPluralKeys(english: Strings, language: string) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return listBaseKeys(english)
    .filter((key) => `${key}_other` in english)
    .flatMap((key) => pluralCategories.map((category) => `${key}_${category}`));
}

export function findMissingKeys(english: Strings, strings: Strings) {
  const keys = new Set(listBaseKeys(strings));
  return listBaseKeys(english).filter((key) => !keys.has(key));
}

export function findExtraKeys(english: Strings, strings: Strings, language: string) {
  const nonPluralKeys = Object.keys(english).filter((key) => !PLURAL_SUFFIX_PATTERN.test(key));
  const expectedKeys = new Set([...nonPluralKeys, ...listPluralKeys(english, language)]);
  return Object.keys(strings).filter((key) => !expectedKeys.has(key));
}

export function findMissingPluralForms(english: Strings, strings: Strings, language: string) {
  return listPluralKeys(english, language).filter((key) => !(key in strings));
}

/** True for German `_one`, but not for French (0 and 1) or Russian (1, 21, 31). */
function isFormOfSingleCount(key: string, language: string) {
  const rules = new Intl.PluralRules(language);
  return SAMPLE_COUNTS.filter((count) => key.endsWith(`_${rules.select(count)}`)).length === 1;
}

function formatPlaceholders(text: string, isCountOptional: boolean) {
  return [...new Set(text.match(PLACEHOLDER_PATTERN))]
    .filter((placeholder) => !(isCountOptional && COUNT_PLACEHOLDER_PATTERN.test(placeholder)))
    .sort()
    .join(" ");
}

/** Compares each string with its English source, which for a plural form is `_other`. */
export function findChangedPlaceholders(english: Strings, strings: Strings, language: string) {
  return Object.entries(strings).flatMap(([key, text]) => {
    const sourceText = english[key.replace(PLURAL_SUFFIX_PATTERN, "_other")];
    if (sourceText === undefined) return [];
    const isCountOptional = PLURAL_SUFFIX_PATTERN.test(key) && isFormOfSingleCount(key, language);
    const expected = formatPlaceholders(sourceText, isCountOptional);
    const actual = formatPlaceholders(text, isCountOptional);
    return actual === expected ? [] : [{ key, expected, actual }];
  });
}
