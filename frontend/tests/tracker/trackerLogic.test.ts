import { parse } from "papaparse";

import { findGridStage } from "@/components/tracker/board/boardLayout";
import { findDuplicate, mergeDuplicate } from "@/utils/applications";
import { formatCsv } from "@/utils/csv";
import { getInitials } from "@/utils/initials";
import { isValidJobUrl, normalizeJobUrl } from "@/utils/jobUrl";

describe("job URL", () => {
  it.each([
    ["acme.example/jobs?id=7", "https://acme.example/jobs?id=7"],
    [" www.acme.example\n", "https://www.acme.example"],
    ["Https://acme.example/Jobs", "https://acme.example/Jobs"],
    ["http://acme.example", "http://acme.example"],
    ["acme.example:8443/jobs", "https://acme.example:8443/jobs"],
    ["пример.рф/вакансия", "https://пример.рф/вакансия"],
  ])("normalizes %j to a valid URL", (text, expectedUrl) => {
    expect(normalizeJobUrl(text)).toBe(expectedUrl);
    expect(isValidJobUrl(expectedUrl)).toBe(true);
  });

  it.each([
    "acme",
    "ask Maria",
    "jobs@acme.example",
    "javascript:alert(1)",
    "ftp://acme.example",
    "acme..example",
    "-acme.example",
    "acme.example/a b",
  ])("rejects %j", (text) => {
    expect(isValidJobUrl(normalizeJobUrl(text))).toBe(false);
  });
});

describe("findDuplicate", () => {
  const existing = {
    title: "Analyst",
    company: "Acme",
    jobUrl: "https://acme.example/7",
    jobDescriptionId: "job-1",
  };

  it.each([
    ["the same title and company", { title: " ANALYST", jobUrl: "" }, true],
    [
      "the same title and link",
      { company: "Acme Ltd", jobUrl: "http://www.acme.example/7/" },
      true,
    ],
    ["the same job description", { title: "Renamed", jobDescriptionId: "job-1" }, true],
    ["the same title at another link", { jobUrl: "https://acme.example/8" }, false],
    ["another title at the same link", { title: "Designer" }, false],
  ])("compares %s", (_name, values, isExpectedDuplicate) => {
    const duplicate = findDuplicate([existing], { ...existing, jobDescriptionId: null, ...values });

    expect(duplicate === existing).toBe(isExpectedDuplicate);
  });
});

describe("mergeDuplicate", () => {
  const cvs = [
    { id: "base", parentCvId: null },
    { id: "version", parentCvId: "base" },
    { id: "other", parentCvId: null },
  ];

  it.each([
    [null, "version", "version"],
    ["base", "version", "version"],
    ["version", "base", "version"],
    ["other", "version", "other"],
  ])("merges the linked CV %s and the new CV %s to %s", (linkedCvId, cvId, expectedCvId) => {
    const changes = mergeDuplicate({ notes: "", cvId: linkedCvId }, { notes: "", cvId }, cvs);

    expect(changes.cvId).toBe(expectedCvId);
  });
});

describe("formatCsv", () => {
  it.each(["=1+1", "+44 20", "-2", "@SUM(A1)", "\tx", "  =1+1", "=1+1\nsecond line", "＝1+1"])(
    "escapes the formula %j",
    (cell) => {
      expect(formatCsv([[cell]], ".")).toBe(`\uFEFF"'${cell}"`);
    },
  );

  it("preserves quotes, delimiters, line breaks and every script", () => {
    const rows = [['Say "hi", then; go', "line 1\nline 2", "مهندس", "गणित", "東京"]];

    expect(parse(formatCsv(rows, "."), { delimiter: "," }).data).toEqual(rows);
  });

  it("uses semicolons where the decimal separator is a comma", () => {
    expect(formatCsv([["a", "b"]], ",")).toBe('\uFEFF"a";"b"');
  });
});

it.each([
  ["ltr", { x: 10, y: -100 }, "applied"],
  ["rtl", { x: 10, y: -100 }, "interview"],
  ["ltr", { x: 380, y: -10 }, "withdrawn"],
  ["rtl", { x: 380, y: -10 }, "offer"],
  ["ltr", { x: 10, y: -130 }, undefined],
])("findGridStage resolves a %s drop at %j to %s", (direction, point, expectedStage) => {
  expect(findGridStage(point, 390, direction)).toBe(expectedStage);
});

it.each([
  ["Fernway", "F"],
  ["Copperfield & Rowe", "CR"],
  ["McDougal's", "M"],
  ["Северный маршрут", "СМ"],
  ["株式会社みなと技研", "み"],
  ["تقنية النخيل", "ت"],
])("getInitials abbreviates %s to %s", (company, expectedInitials) => {
  expect(getInitials(company)).toBe(expectedInitials);
});
