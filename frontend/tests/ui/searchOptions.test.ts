import { searchOptions } from "@/components/ui/searchOptions";

const OPTIONS = [
  { value: "backend", label: "Back-end developer" },
  { value: "electrician", label: "Électricien", description: "Acme" },
];

it.each([
  ["backend", ["backend"]],
  [" ELEC", ["electrician"]],
  ["acme", ["electrician"]],
  ["nurse", []],
])("query=%s finds %j", (query, expectedValues) => {
  expect(searchOptions(OPTIONS, query, null).map((option) => option.value)).toEqual(expectedValues);
});

it("lists the selected option first", () => {
  expect(searchOptions(OPTIONS, "", "electrician")[0].value).toBe("electrician");
});
