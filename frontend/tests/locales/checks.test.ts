import {
  findChangedPlaceholders,
  findExtraKeys,
  findMissingKeys,
  findMissingPluralForms,
} from "./support";

const english = {
  greeting: "Hello, {{name}}",
  pages_one: "{{count, number}} page",
  pages_other: "{{count, number}} pages",
};

it("reports a missing key", () => {
  expect(findMissingKeys(english, { pages_other: "{{count, number}} 页" })).toEqual(["greeting"]);
});

it.each(["farewell", "pages_one"])("reports the extra key %s in Japanese", (key) => {
  expect(findExtraKeys(english, { [key]: "ページ" }, "ja")).toEqual([key]);
});

it("reports the plural forms that Russian needs beyond English", () => {
  expect(findMissingPluralForms(english, english, "ru")).toEqual(["pages_few", "pages_many"]);
});

it("reports a translated placeholder", () => {
  expect(findChangedPlaceholders(english, { greeting: "Hola, {{nombre}}" }, "es")).toEqual([
    { key: "greeting", expected: "{{name}}", actual: "{{nombre}}" },
  ]);
});

it.each([
  ["de", "pages_one"],
  ["ar", "pages_zero"],
  ["ar", "pages_two"],
])("lets %s omit the count from %s", (language, key) => {
  expect(findChangedPlaceholders(english, { [key]: "text" }, language)).toEqual([]);
});

it.each([
  ["fr", "pages_one"],
  ["ru", "pages_one"],
  ["ar", "pages_few"],
  ["es", "pages_many"],
])("requires the count in %s for %s", (language, key) => {
  expect(findChangedPlaceholders(english, { [key]: "text" }, language)).toEqual([
    { key, expected: "{{count, number}}", actual: "" },
  ]);
});
