import { readFileSync } from "node:fs";
import path from "node:path";

import { load } from "js-yaml";

import { listBaseKeys, readStrings } from "./support";

const OPENAPI_PATH = path.join(__dirname, "../../../backend/openapi.yaml");

const { schemas } = load(readFileSync(OPENAPI_PATH, "utf8")).components;
// translations.test.ts checks that every other locale has these keys.
const englishKeys = new Set(listBaseKeys(readStrings("en")));

function findUntranslatedKeys(values: string[], keyTemplate: string) {
  return values
    .map((value) => keyTemplate.replace("*", value))
    .filter((key) => !englishKeys.has(key));
}

it("translates every error code", () => {
  expect(findUntranslatedKeys(schemas.ErrorCode.enum, "errors.*")).toEqual([]);
});

it("translates every fix key", () => {
  expect(findUntranslatedKeys(schemas.MessageKey.enum, "fixes.*")).toEqual([]);
});

it("translates every fact warning", () => {
  const warningKeys = schemas.Rewrite.properties.warnings.items.properties.key.enum;

  expect(findUntranslatedKeys(warningKeys, "editor.warnings.*")).toEqual([]);
});

it("translates every paid tier", () => {
  const paidTiers = schemas.Tier.enum.filter((tier) => tier !== "none");

  expect(findUntranslatedKeys(paidTiers, "billing.tiers.*")).toEqual([]);
});

it.each([
  ["BillingPeriod", "billing.periods.*"],
  ["BillingPeriod", "account.plan.periods.*"],
  ["Counter", "billing.counters.*"],
  ["Counter", "billing.allowances.*"],
  ["Counter", "billing.remaining.*"],
  ["Counter", "billing.limit.titles.*"],
  ["EntitlementStatus", "account.plan.statuses.*"],
  ["Grade", "report.verdicts.*"],
  ["Grade", "match.result.verdicts.*"],
  ["InterviewDimension", "interviews.scores.*"],
  ["InterviewDimension", "interviews.progress.tips.*"],
  ["InterviewStyle", "interviews.styles.*"],
  ["LetterLength", "letters.lengths.*"],
  ["LetterTone", "letters.tones.*"],
  ["LineKind", "editor.lineKinds.*.label"],
  ["PaceRating", "interviews.delivery.paceRatings.*"],
  ["ParserRisk", "cvs.risks.*.title"],
  ["ParserRisk", "cvs.risks.*.explanation"],
  ["Priority", "report.priorities.*"],
  ["ScoreSection", "report.sections.*"],
  ["SectionKind", "editor.sectionKinds.*"],
  ["Seniority", "common.seniority.*"],
  ["SkillKind", "match.result.kinds.*"],
  ["Stage", "tracker.stages.*"],
])("translates every %s as %s", (schemaName, keyTemplate) => {
  expect(findUntranslatedKeys(schemas[schemaName].enum, keyTemplate)).toEqual([]);
});
