import { getFormatters } from "@/locales/formatters";
import { activateLanguage, i18n } from "@/locales/i18n";

import { device } from "../support/device";

jest.mock("@/locales/translations", () => ({
  loadTranslations: () => ({ ui: { number: "{{value, number}}" } }),
}));

beforeAll(() => {
  // Android appends the user's regional preferences to the tag.
  device.languageTags = ["ar-SA-u-ca-islamic-nu-arab", "de-CH"];
});

it("formats an Arabic date in the Gregorian calendar with Latin digits", () => {
  expect(getFormatters("ar").formatDate("2027-02-01")).toBe("1 فبراير 2027");
});

it("formats an Arabic number with Latin digits", () => {
  expect(getFormatters("ar").formatNumber(1234.5)).toBe("1,234.5");
});

it.each([
  ["ar", "12.5"],
  ["de", "12.5"],
  ["fr", "12,5"],
] as const)("formats a number in a %s string for the device's region", async (language, text) => {
  await activateLanguage(language);

  expect(i18n.t("ui.number", { value: 12.5 })).toBe(text);
});

it("does not load a language that was never active", async () => {
  await activateLanguage("de");

  expect(i18n.hasResourceBundle("ja", "translation")).toBe(false);
});
