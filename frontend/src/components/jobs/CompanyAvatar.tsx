import { View } from "react-native";

import { DocumentText } from "@/components/ui";
import { colors } from "@/constants/theme";
import { getInitials } from "@/utils/initials";

const TONES = ["accent", "info", "success", "warning"] as const;

/** Derives the colour from the name, so a company looks the same on every screen. */
function getCompanyTone(company: string) {
  const codeUnitSum = [...company].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[codeUnitSum % TONES.length] ?? "accent";
}

export function CompanyAvatar({
  company,
  isLarge = false,
}: {
  company: string;
  isLarge?: boolean;
}) {
  const tone = getCompanyTone(company);
  const diameter = isLarge ? 56 : 40;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: diameter, height: diameter, backgroundColor: colors[tone].soft }}
    >
      <DocumentText
        variant={isLarge ? "heading" : "label"}
        tone={tone}
        align="center"
        allowFontScaling={false}
      >
        {getInitials(company)}
      </DocumentText>
    </View>
  );
}
