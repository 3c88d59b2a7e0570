import { createFormatters } from "@/utils/formatters";

// jest.config.js sets the time zone to America/Los_Angeles, where UTC midnight is the previous day.
const { formatDate, formatResetDate } = createFormatters("en-GB");

it("formats a timestamp in the device's time zone", () => {
  expect(formatDate("2027-02-01T00:00:00Z")).toBe("31 Jan 2027");
});

it("does not shift a date-only value", () => {
  expect(formatDate("2027-02-01")).toBe("1 Feb 2027");
});

it.each(["2027-02-01", "2027-02-01T00:00:00Z"])("does not shift the reset date %s", (value) => {
  expect(formatResetDate(value)).toBe("1 February");
});

it.each([
  ["en-GB", "1,234.5"],
  ["de-DE", "1.234,5"],
])("formats a number for %s", (locale, expectedText) => {
  expect(createFormatters(locale).formatNumber(1234.5)).toBe(expectedText);
});

it("formats a percentage on the scale 0 to 100", () => {
  expect(createFormatters("en-GB").formatPercent(57)).toBe("57%");
});

it.each([
  ["en-GB", ["Acme", "", "8 Jan"], "Acme · 8 Jan"],
  ["ar", ["Acme", "8 يناير"], "\u2068Acme\u2069 · 8 يناير"],
])("joins details for %s", (locale, parts, expectedText) => {
  expect(createFormatters(locale).formatDetails(parts)).toBe(expectedText);
});
