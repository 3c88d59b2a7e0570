/** Any one word counts as a month, except in Chinese, Japanese and Korean, which number months. */
const MONTH_NAME = String.raw`(?![\u2E80-\uD7AF])[\p{L}\p{M}]{2,10}\.? (?:de )?`;
const DATE = String.raw`(?:${MONTH_NAME}|(?:\d\d?[./]){0,2})(?:19|20)\d\d[\d./ 年月년월]*`;
/** A word such as "since", a date, then a dash and another date or a word such as "present". */
const PERIOD_PATTERN = new RegExp(
  String.raw`^(?:\p{Ll}+ )?${DATE}(?:[-–—~〜] ?(?:${DATE}|\D{2,15}))?$`,
  "u",
);

/** Returns whether all of `text` is a date or a date range, in any language. */
export function isPeriod(text: string): boolean {
  return PERIOD_PATTERN.test(text.trim());
}
