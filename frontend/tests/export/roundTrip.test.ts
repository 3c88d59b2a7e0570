import { SUPPORTED_LANGUAGES } from "@/locales/languages";
import { renderCvHtml } from "@/templates/cv";
import { TEMPLATE_IDS } from "@/templates/styles";

import { printAndParse } from "./printing";
import { buildCv, buildThreePageCv, readSampleCv } from "./sampleCvs";

const PRINT_TIMEOUT_MS = 180_000;

const BULLET_TEXT = "Wrote the first published program, which calculated the Bernoulli numbers.";
const SHORT_SECTION = `## Projects\n### Analytical engine | 2020\n- ${BULLET_TEXT}\n`;

const CVS = {
  ...Object.fromEntries(SUPPORTED_LANGUAGES.map((language) => [language, readSampleCv(language)])),
  threePages: buildThreePageCv(),
  // Two of every three lines would be orphans at a page end.
  shortSections: buildCv(`# Ada Byron\n${SHORT_SECTION.repeat(40)}`),
};

function listTexts(cv) {
  return cv.sections.flatMap((section) => [
    section.heading,
    ...section.items.map((line) => line.text),
  ]);
}

let results;

beforeAll(async () => {
  const documents = TEMPLATE_IDS.flatMap((templateId) =>
    Object.entries(CVS).map(([name, cv]) => [
      `${templateId}/${name}`,
      renderCvHtml(cv, templateId, { paperSize: "a4" }),
    ]),
  );
  results = await printAndParse(Object.fromEntries(documents));
}, PRINT_TIMEOUT_MS);

describe.each(TEMPLATE_IDS)("the %s template's PDF", (templateId) => {
  const getResult = (name: string) => results[`${templateId}/${name}`];

  describe.each([...SUPPORTED_LANGUAGES, "threePages"])("of the sample %s", (name) => {
    it("returns every heading and line in order", () => {
      expect(listTexts(getResult(name).cv)).toEqual(listTexts(CVS[name]));
    });

    it("has no parser risk and no unreadable text", () => {
      expect(getResult(name).cv.layout).toMatchObject({
        parser_risks: [],
        tiny_text_samples: [],
        hidden_text_samples: [],
        unreadable_character_count: 0,
      });
    });
  });

  it("fits 18 positions on three pages", () => {
    expect(getResult("threePages").cv.layout.page_count).toBe(3);
  });

  it("ends no page with a heading or an entry", () => {
    const pageTexts: string[] = getResult("shortSections").page_texts;

    // Only a bullet ends with a full stop.
    expect(new Set(pageTexts.map((text) => text.trim().at(-1)))).toEqual(new Set(["."]));
  });
});
