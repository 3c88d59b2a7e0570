import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { SectionTitle, type SectionTitleProps } from "./SectionTitle";

export function Section({ children, ...titleProps }: PropsWithChildren<SectionTitleProps>) {
  return (
    <View className="gap-row">
      <SectionTitle {...titleProps} />
      {children}
    </View>
  );
}
