import { getFixDestination } from "@/components/report/fixDestination";
import { groupByBaseCv } from "@/utils/cvVersions";

describe("groupByBaseCv", () => {
  it("moves each version below its base CV", () => {
    const cvs = [
      { id: "old-version", parentCvId: "old" },
      { id: "new", parentCvId: null },
      { id: "old", parentCvId: null },
    ];

    expect(groupByBaseCv(cvs).map((cv) => cv.id)).toEqual(["new", "old", "old-version"]);
  });
});

describe("getFixDestination", () => {
  it.each([
    ["misspelled_word", "l7", "/cv/1/edit?lineId=l7"],
    ["missing_skills", null, "/cv/1/edit"],
    ["layout_columns", null, "/cv/1/export"],
  ])("routes key=%s with lineId=%s to %s", (key, lineId, expectedRoute) => {
    expect(getFixDestination("1", { message: { key, params: {} }, lineId })).toBe(expectedRoute);
  });
});
