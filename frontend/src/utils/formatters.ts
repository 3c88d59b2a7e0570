import { getLanguageDirection, isolateText } from "@/utils/textDirection";

const DATE_ONLY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** A `Date`, an ISO 8601 timestamp, or a date-only value such as `2027-01-08`. */
type DateInput = Date | string;
type DateFormatter = (value: DateInput) => string;

export interface Formatters {
  formatDate: DateFormatter;
  /** Omits the year. */
  formatShortDate: DateFormatter;
  formatDateTime: DateFormatter;
  /** Formats the UTC day, because usage resets on the 1st in UTC. */
  formatResetDate: DateFormatter;
  formatNumber(value: number): string;
  /** `percent` is on the scale 0 to 100. */
  formatPercent(percent: number): string;
  /** Joins the non-empty parts with a dot. Each part keeps its own direction. */
  formatDetails(parts: string[]): string;
}

/** Formats a timestamp in the device's time zone, and a date-only value as its own day. */
function createDateFormatter(locale: string, options: Intl.DateTimeFormatOptions): DateFormatter {
  const timestampFormat = new Intl.DateTimeFormat(locale, options);
  const dateOnlyFormat = new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
  return (value) => {
    // `Date` parses a date-only value as midnight UTC.
    const isDateOnly = typeof value === "string" && DATE_ONLY_PATTERN.test(value);
    return (isDateOnly ? dateOnlyFormat : timestampFormat).format(new Date(value));
  };
}

export function createFormatters(locale: string, numberLocale = locale): Formatters {
  const shortDate = { day: "numeric", month: "short" } as const;
  const date = { ...shortDate, year: "numeric" } as const;
  const numberFormat = new Intl.NumberFormat(numberLocale, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(numberLocale, { style: "percent" });
  const direction = getLanguageDirection(locale.slice(0, 2));

  return {
    formatDate: createDateFormatter(locale, date),
    formatShortDate: createDateFormatter(locale, shortDate),
    formatDateTime: createDateFormatter(locale, { ...date, hour: "numeric", minute: "2-digit" }),
    formatResetDate: createDateFormatter(locale, {
      day: "numeric",
      month: "long",
      timeZone: "UTC",
    }),
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (percent) => percentFormat.format(percent / 100),
    formatDetails: (parts) =>
      parts
        .filter(Boolean)
        .map((part) => isolateText(part, direction))
        .join(" · "),
  };
}
