import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { navigateBack } from "@/utils/navigation";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface ScreenHeaderProps {
  variant: "stack" | "tab";
  title?: string;
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  variant,
  title,
  actions,
  onBack = navigateBack,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const isTab = variant === "tab";
  return (
    <View
      className={clsx(
        "flex-row items-center",
        isTab ? "min-h-16 gap-2 px-gutter py-2" : "min-h-14 gap-1 px-2",
      )}
    >
      {!isTab && <IconButton icon="chevron-back" label={t("ui.back")} onPress={onBack} />}
      <View className="flex-1">
        {title ? (
          <Text accessibilityRole="header" variant={isTab ? "title" : "heading"} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
