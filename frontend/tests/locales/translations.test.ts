import { SUPPORTED_LANGUAGES } from "@/locales/languages";

import {
  findChangedPlaceholders,
  findExtraKeys,
  findMissingKeys,
  findMissingPluralForms,
  readStrings,
} from "./support";

const english = readStrings("en");

describe.each(SUPPORTED_LANGUAGES)("locale %s:", (language) => {
  let strings;

  beforeAll(() => {
    strings = readStrings(language);
  });

  it("has every English key", () => {
    expect(findMissingKeys(english, strings)).toEqual([]);
  });

  it("has no extra key", () => {
    expect(findExtraKeys(english, strings, language)).toEqual([]);
  });

  it("has every plural form of its language", () => {
    expect(findMissingPluralForms(english, strings, language)).toEqual([]);
  });

  it("keeps every placeholder", () => {
    expect(findChangedPlaceholders(english, strings, language)).toEqual([]);
  });

  it("has no empty string", () => {
    expect(Object.keys(strings).filter((key) => strings[key].trim() === "")).toEqual([]);
  });
});
