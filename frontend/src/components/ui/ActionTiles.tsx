import { useWindowDimensions, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** The window width that one tile needs for a long word at the default text size. */
const MIN_WIDTH_PER_TILE = 120;

interface ActionTilesProps {
  actions: readonly { label: string; icon: IconName; onPress: () => void }[];
}

/** Secondary actions side by side, or as rows on a narrow screen and with large text. */
export function ActionTiles({ actions }: ActionTilesProps) {
  const { width, fontScale } = useWindowDimensions();
  if (width < actions.length * MIN_WIDTH_PER_TILE * fontScale) {
    return (
      <View className="gap-2">
        {actions.map(({ label, ...rowProps }) => (
          <ListRow key={label} title={label} {...rowProps} />
        ))}
      </View>
    );
  }
  return (
    <View className="flex-row gap-2">
      {actions.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          accessibilityLabel={label}
          onPress={onPress}
          className="flex-1 items-center gap-1.5 rounded-card bg-surface px-1 py-3.5"
        >
          <Icon name={icon} size={22} tone="accent" />
          <Text variant="label" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
