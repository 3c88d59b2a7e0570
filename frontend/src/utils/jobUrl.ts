const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const HTTP_URL_PATTERN = /^https?:\/\/([^/?#:]+)(?::\d{1,5})?(?:[/?#]\S*)?$/;
const HOST_LABEL_PATTERN = /^(?!-)[\p{L}\p{M}\d-]{0,62}[\p{L}\p{M}\d]$/u;
const TOP_LEVEL_DOMAIN_PATTERN = /\.(?:[\p{L}\p{M}]{2,}|xn--[a-z\d]+)$/u;

/** Trims `text` and gives it a lower-case scheme, by default `https://`. Blank text becomes "". */
export function normalizeJobUrl(text: string): string {
  const url = text.trim();
  if (url === "") return "";
  return SCHEME_PATTERN.test(url)
    ? url.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase())
    : `https://${url}`;
}

/** True for an http or https URL whose host is a domain name. */
export function isValidJobUrl(url: string): boolean {
  const host = HTTP_URL_PATTERN.exec(url)?.[1] ?? "";
  return (
    TOP_LEVEL_DOMAIN_PATTERN.test(host) &&
    host.split(".").every((label) => HOST_LABEL_PATTERN.test(label))
  );
}

/** Removes the parts that do not identify a page: the scheme, `www.` and a trailing slash. */
export function shortenJobUrl(url: string): string {
  return url.replace(/^https?:\/\/(?:www\.)?|\/$/gi, "");
}

export function getUrlHost(url: string): string {
  return shortenJobUrl(url).replace(/[/?#].*/, "");
}
