import { readFileSync } from "node:fs";
import path from "node:path";

import type { CvLine, CvSection } from "@/api/cvs";
import type { PrintableCv } from "@/templates/cv";

const LINE_PATTERN = /^(?:(#+|-) )?(.*)$/;
const LINE_KINDS: Record<string, CvLine["kind"]> = { "#": "name", "###": "entry", "-": "bullet" };

/** In `markup`, `#` starts the name, `##` a heading, `###` an entry and `-` a bullet. */
export function buildCv(markup: string, language = "en"): PrintableCv {
  const sections: CvSection[] = [{ id: "contact", heading: "", kind: "contact", items: [] }];
  for (const [index, line] of markup.trim().split("\n").entries()) {
    const [, marker, text] = LINE_PATTERN.exec(line);
    if (marker === "##") {
      sections.push({ id: `s${index}`, heading: text, kind: "other", items: [] });
    } else {
      sections.at(-1).items.push({ id: `l${index}`, text, kind: LINE_KINDS[marker] ?? "text" });
    }
  }
  return { title: "My CV", language, sections };
}

export function readSampleCv(language: string) {
  return buildCv(readFileSync(path.join(__dirname, "cvs", `${language}.txt`), "utf8"), language);
}

/** The English sample with its positions repeated until it fills three pages. */
export function buildThreePageCv() {
  const cv = readSampleCv("en");
  const experience = cv.sections.find((section) => section.heading === "Experience");
  experience.items = Array(9).fill(experience.items).flat();
  return cv;
}
