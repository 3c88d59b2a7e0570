import { renderCvHtml } from "@/templates/cv";
import { renderLetterHtml } from "@/templates/letter";
import { formatLetterSubject } from "@/templates/letterSubject";
import { getRegionPaperSize } from "@/templates/paper";
import { isPeriod } from "@/templates/period";
import { resolveTemplateId } from "@/templates/styles";
import { renderText } from "@/templates/text";
import { createFileName } from "@/utils/fileName";

import { buildCv } from "./sampleCvs";

const MARKUP_TEXT = '</title><img src="x">';

function renderCv(markup: string, language = "en") {
  return renderCvHtml(buildCv(markup, language), "classic", { paperSize: "a4" });
}

function renderLetter(overrides = {}) {
  const letter = {
    language: "en",
    senderName: "Ada Byron",
    contactLines: ["ada@example.com"],
    date: "8 January 2027",
    company: "Globex",
    jobTitle: "Analyst",
    body: "Dear Sam,\n\nI would like to apply.\n\nYours,\nAda",
    ...overrides,
  };
  return renderLetterHtml(letter, "classic", { paperSize: "a4" });
}

function listBlocks(html: string) {
  return [...html.matchAll(/<(h1|h2|p)\b[^>]*>(.*?)<\/\1>/g)].map((match) => match[2]);
}

describe("renderCvHtml", () => {
  it.each(["# ", "## ", "### ", "### Analyst | ", "- ", ""])(
    "escapes markup after %j",
    (prefix) => {
      const html = renderCv(`${prefix}${MARKUP_TEXT}\nNext line`);

      expect(html).toContain("&lt;/title&gt;&lt;img src=&quot;x&quot;&gt;");
      expect(html).not.toContain("<img");
    },
  );

  it.each([
    ["ar", '<html lang="ar" dir="rtl">'],
    ["en", '<html lang="en" dir="ltr">'],
  ])("takes its direction from the language %s", (language, expectedTag) => {
    expect(renderCv("# Ada", language)).toContain(expectedTag);
  });

  it.each([
    ["ja", "Noto Serif CJK JP"],
    ["zh", "Noto Serif CJK SC"],
  ])("takes its fonts from the language %s", (language, expectedFamily) => {
    expect(renderCv("# Ada", language)).toContain(expectedFamily);
  });

  it("omits blank lines, and the heading of a section that has no text", () => {
    const html = renderCv("# Ada\n## Projects\n-  \n## Skills\n\nSQL");

    expect(listBlocks(html)).toEqual(["Ada", "Skills", "SQL"]);
  });

  it.each([
    ["Data Analyst", '<p class="headline">Data Analyst</p>'],
    ["ada@example.com", "<p>ada@example.com</p>"],
  ])("renders %j under the name as %s", (text, expectedHtml) => {
    expect(renderCv(`# Ada\n${text}`)).toContain(expectedHtml);
  });

  it("sets the title in bold when an entry starts with its dates", () => {
    expect(renderCv("### 2019 – 2021 | Analyst")).toContain(
      '<p class="entry"><span class="detail">2019 – 2021</span> | <b>Analyst</b></p>',
    );
  });

  it("sets nothing in bold in an entry that has only dates", () => {
    expect(renderCv("### May 2019 – Present")).not.toContain("<b>");
  });
});

describe("isPeriod", () => {
  it.each([
    "2018",
    "since Oct. 2018",
    "04/2020 – heute",
    "01.04.2020 - 31.03.2022",
    "marzo de 2018 - mayo de 2020",
    "2019 — н. в.",
    "مارس 2018 - حتى الآن",
    "मई 2018 – जून 2020",
    "2018 年 4 月 - 至今",
    "2018년 4월~2020년 3월",
  ])("accepts %s", (text) => {
    expect(isPeriod(text)).toBe(true);
  });

  it.each([
    "Analyst",
    "Data Analyst 2018 – 2020",
    "Globex, 2018",
    "2018 – 2020 Analyst",
    "复旦大学 2014 - 2018",
  ])("rejects %s", (text) => {
    expect(isPeriod(text)).toBe(false);
  });
});

describe("renderText in a right-to-left document", () => {
  it.each(["+971 50 123 4567", "050-123-4567", "+971501234567", "C++", ".NET"])(
    "isolates %s",
    (token) => {
      expect(renderText(`نص ${token} نص`, "rtl")).toBe(`نص <bdi dir="ltr">${token}</bdi> نص`);
    },
  );

  it.each(["2017 - 2021", "Python لغة برمجة"])("keeps the document's direction for %s", (text) => {
    expect(renderText(text, "rtl")).toBe(text);
  });

  it("escapes markup", () => {
    expect(renderText("<b> | نص <i>", "rtl")).toBe('<bdi dir="ltr">&lt;b&gt;</bdi> | نص &lt;i&gt;');
  });
});

describe("renderLetterHtml", () => {
  it("prints the sender, date, recipient, subject and paragraphs in order", () => {
    expect(listBlocks(renderLetter())).toEqual([
      "Ada Byron",
      "ada@example.com",
      "8 January 2027",
      "Globex",
      "Application for Analyst",
      "Dear Sam,",
      "I would like to apply.",
      "Yours,<br>Ada",
    ]);
  });

  it.each([
    { senderName: MARKUP_TEXT },
    { contactLines: [MARKUP_TEXT] },
    { company: MARKUP_TEXT },
    { jobTitle: MARKUP_TEXT },
    { body: MARKUP_TEXT },
  ])("escapes markup in %j", (overrides) => {
    expect(renderLetter(overrides)).not.toContain("<img");
  });

  it("has no letterhead without a sender", () => {
    expect(renderLetter({ senderName: "", contactLines: [] })).not.toContain("<header>");
  });
});

it.each([
  ["Analystin", "de", "Bewerbung als Analystin"],
  ["Koch (m/w/d) in Teilzeit", "de", "Bewerbung als Koch in Teilzeit"],
  ["Comptable - H/F", "fr", "Objet : candidature – Comptable"],
  ["Engineer (C/C++)", "en", "Application for Engineer (C/C++)"],
  ["", "ru", "Отклик на вакансию"],
  ["Analista", "it", "Analista"],
])("formats the subject for the title %j in %s", (jobTitle, language, expectedSubject) => {
  expect(formatLetterSubject(jobTitle, language)).toBe(expectedSubject);
});

it.each([
  ["US", "letter"],
  ["MX", "letter"],
  ["GB", "a4"],
  [null, "a4"],
])("selects the paper of the region %s", (regionCode, expectedSize) => {
  expect(getRegionPaperSize(regionCode)).toBe(expectedSize);
});

it("uses the classic template for an unknown id", () => {
  expect(resolveTemplateId("future")).toBe("classic");
});

it.each([
  [["Maya Lindqvist", "CV"], "Maya Lindqvist - CV.pdf"],
  [["प्रिया त्रिवेदी", "", "CV"], "प्रिया त्रिवेदी - CV.pdf"],
  [['../R&D: "UX/UI" [100%]?\n🚀'], "R&D UX UI 100.pdf"],
  [["Acme, Inc."], "Acme, Inc.pdf"],
  [["***"], "Hirelight.pdf"],
  [["𠮷".repeat(80)], `${"𠮷".repeat(60)}.pdf`],
])("creates a safe file name from %j", (parts, expectedName) => {
  expect(createFileName(parts, "pdf")).toBe(expectedName);
});
