import { clsx } from "clsx";
import { NavigationContext } from "expo-router/react-navigation";
import { use } from "react";
import { Pressable, type PressableProps } from "react-native";

import { type HapticKind, triggerHaptic } from "@/utils/haptics";

interface TouchableProps extends Omit<PressableProps, "onPress"> {
  accessibilityLabel: string | undefined;
  onPress: () => void;
  haptic?: HapticKind;
}

/** The base of every control. An undefined `accessibilityLabel` uses the text of the children. */
export function Touchable({
  accessibilityRole = "button",
  haptic = "selection",
  onPress,
  className,
  ...pressableProps
}: TouchableProps) {
  const navigation = use(NavigationContext);

  function handlePress() {
    // After the first tap of a double tap has navigated, the second would navigate again.
    if (navigation && !navigation.isFocused()) return;
    triggerHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      accessibilityRole={accessibilityRole}
      onPress={handlePress}
      className={clsx("active:opacity-60", className)}
      {...pressableProps}
    />
  );
}
