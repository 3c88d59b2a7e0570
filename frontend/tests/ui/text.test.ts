import { getFontStyle, requiresSystemFont } from "@/components/ui/typography";
import { getTextDirection, isolateText } from "@/utils/textDirection";

describe("getTextDirection", () => {
  it.each([
    ["Led a team", undefined, "ltr"],
    ["2024: قدت فريقا", undefined, "rtl"],
    ["123", undefined, "ltr"],
    ["Python", "ar", "rtl"],
  ])("gives text=%s with language=%s the direction %s", (text, language, expectedDirection) => {
    expect(getTextDirection(text, language)).toBe(expectedDirection);
  });
});

describe("isolateText", () => {
  it("isolates Latin text in a right-to-left sentence", () => {
    expect(isolateText("C++", "rtl")).toBe("\u2068C++\u2069");
  });

  it("leaves text of the sentence's direction unchanged", () => {
    expect(isolateText("C++", "ltr")).toBe("C++");
  });
});

describe("fonts", () => {
  it.each([
    ["Résumé", false],
    ["Резюме", false],
    ["سيرة", true],
    ["अनुभव", true],
    ["履歴書", true],
    ["이력서", true],
  ])("requiresSystemFont(%s) is %s", (text, expected) => {
    expect(requiresSystemFont(text)).toBe(expected);
  });

  it("gives a system-font title a line height of 1.5", () => {
    expect(getFontStyle("title", true)).toEqual({
      fontWeight: "700",
      fontSize: 30,
      lineHeight: 45,
    });
  });
});
