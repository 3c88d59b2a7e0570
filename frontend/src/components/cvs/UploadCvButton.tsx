import { router } from "expo-router";
import type { ComponentProps } from "react";
import { View } from "react-native";

import { UsageHint } from "@/components/billing/UsageHint";

import { PickCvButton } from "./PickCvButton";

export function UploadCvButton(props: Omit<ComponentProps<typeof PickCvButton>, "onPicked">) {
  return (
    <View className="gap-2 self-stretch">
      <PickCvButton onPicked={() => router.push("/upload")} {...props} />
      <UsageHint counter="atsScores" />
    </View>
  );
}
