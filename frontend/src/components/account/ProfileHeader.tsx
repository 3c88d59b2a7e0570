import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { User } from "@/api/users";
import { IconCircle, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { useLayoutDirection } from "@/hooks/useLayoutDirection";
import { isolateText } from "@/utils/textDirection";

export function ProfileHeader({ user }: { user: User }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const direction = useLayoutDirection();

  return (
    <View accessible className="flex-row items-center gap-row">
      <IconCircle name="person" tone="accent" size="medium" />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {isolateText(user.email, direction)}
        </Text>
        <Text variant="small" tone="tertiary">
          {t("account.memberSince", { date: formatDate(user.createdAt) })}
        </Text>
      </View>
    </View>
  );
}
