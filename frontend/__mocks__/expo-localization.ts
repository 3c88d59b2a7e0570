import { device } from "../tests/support/device";

export function getLocales() {
  return device.languageTags.map((languageTag) => {
    const [languageCode, regionCode = null] = languageTag.split("-");
    return {
      languageTag,
      languageCode,
      regionCode,
      textDirection: languageCode === "ar" ? "rtl" : "ltr",
    };
  });
}

export const useLocales = getLocales;
