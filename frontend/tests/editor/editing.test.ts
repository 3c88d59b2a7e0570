import { applyReplacement, selectOpenFixes } from "@/components/editor/fixes";
import { fillPlaceholders } from "@/components/editor/rewrite/figures";
import {
  deleteRow,
  findRow,
  mergeSection,
  moveRow,
  restoreRow,
  splitSection,
} from "@/utils/cvEdits";
import { compareWords } from "@/utils/wordDiff";

function createSection(id: string, lineIds: string[]) {
  const items = lineIds.map((lineId) => ({ id: lineId, text: lineId, kind: "bullet" }));
  return { id, heading: id, kind: "experience", items };
}

const SECTIONS = [createSection("A", ["a1", "a2"]), createSection("B", ["b1"])];

const formatOutline = (sections) =>
  sections.map(({ heading, items }) => [heading, ...items.map(({ text }) => text)].join(" "));

describe("section edits", () => {
  it.each([
    ["a1", 1, ["A a2 a1", "B b1"]],
    ["a2", 1, ["A a1", "B a2 b1"]],
    ["b1", -1, ["A a1 a2 b1", "B"]],
    ["a1", -1, ["A a1 a2", "B b1"]],
    ["B", -1, ["B b1", "A a1 a2"]],
    ["B", 1, ["A a1 a2", "B b1"]],
  ])("moves %s by %i", (rowId, offset, expectedOutline) => {
    expect(formatOutline(moveRow(SECTIONS, rowId, offset))).toEqual(expectedOutline);
  });

  it("keeps later edits when it restores a line", () => {
    const editedSections = deleteRow(deleteRow(SECTIONS, "a1"), "B");

    const sections = restoreRow(editedSections, findRow(SECTIONS, "a1"));

    expect(formatOutline(sections)).toEqual(["A a1 a2"]);
  });

  it("does not restore a line that exists", () => {
    expect(restoreRow(SECTIONS, findRow(SECTIONS, "a1"))).toEqual(SECTIONS);
  });

  it("converts a line to a heading", () => {
    expect(formatOutline(splitSection(SECTIONS, "a1"))).toEqual(["A", "a1 a2", "B b1"]);
  });

  it("keeps the heading's text when it merges a section", () => {
    expect(formatOutline(mergeSection(SECTIONS, "B"))).toEqual(["A a1 a2 B b1"]);
  });
});

describe("fixes", () => {
  const spellingFix = {
    message: { params: { word: "develope" } },
    replacement: { original: "develope", corrected: "developer" },
  };

  it.each([
    ["Lead develope, Acme", "Lead developer, Acme"],
    ["担任develope职位", "担任developer职位"],
    ["Lead developer, Acme", null],
    ["Lead engineer, Acme", null],
  ])("replaces only the whole misspelt word in %s", (text, expectedText) => {
    expect(applyReplacement(text, spellingFix)).toBe(expectedText);
  });

  it.each([
    ["Work", "Work experience"],
    ["Work experience", null],
  ])("replaces only the unchanged heading: %s", (text, expectedText) => {
    const replacement = { original: "Work", corrected: "Work experience" };

    expect(applyReplacement(text, { message: { params: {} }, replacement })).toBe(expectedText);
  });

  it.each([
    ["Worked  on internal tools", 1],
    ["Built internal tools", 0],
  ])("keeps a fix only while its excerpt is in %s", (text, expectedCount) => {
    const fix = { message: { params: { excerpt: "Worked on internal…" } }, replacement: null };

    expect(selectOpenFixes([fix], text)).toHaveLength(expectedCount);
  });

  it.each([
    ["no_result", "Built internal tools in Java 17", 1],
    ["no_result", "Built internal tools, cutting tickets by 18 %", 0],
    ["no_result", "Built internal tools that saved $40k", 0],
    ["unfilled_placeholder", "Built internal tools for [?] agents", 1],
    ["unfilled_placeholder", "Built internal tools for 60 agents", 0],
  ])("keeps a %s fix only while its figure is missing from %s", (key, text, expectedCount) => {
    const fix = { message: { key, params: { excerpt: "Built internal…" } }, replacement: null };

    expect(selectOpenFixes([fix], text)).toHaveLength(expectedCount);
  });
});

it.each([
  ["Cut costs by [?]%", ["30%"], "Cut costs by 30%"],
  ["Saved $[?] a year", [" $2m"], "Saved $2m a year"],
  ["Saved [?] a year", ["$2m"], "Saved $2m a year"],
  ["Led [?] of [?] teams", ["", "4"], "Led [?] of 4 teams"],
])("fills the placeholders of %s", (text, figures, expectedText) => {
  expect(fillPlaceholders(text, figures)).toBe(expectedText);
});

it.each([
  ["Worked on tools", "Built tools, fast", ["Built", ", fast"]],
  ["负责Python服务", "主导Python服务", ["主导"]],
  ["チームを担当", "チームを統括", ["統括"]],
  ["टीम में काम किया", "टीम का नेतृत्व किया", ["का नेतृत्व"]],
  ["عملت مع الفريق", "قدت الفريق", ["قدت"]],
])("marks only the changed words of %s", (oldText, newText, expectedTexts) => {
  const { newSegments } = compareWords(oldText, newText);

  const changedSegments = newSegments.filter(({ isChanged }) => isChanged);
  expect(changedSegments.map(({ text }) => text)).toEqual(expectedTexts);
});
