import { LinearGradient } from "expo-linear-gradient";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Icon } from "@/components/ui";
import { colors, shadows } from "@/constants/theme";

const PULSE_SCALE = 1.14;
const PULSE_TIMING = { duration: 700 };

/** The halo pulses while `isActive`. Reanimated skips the animation under reduced motion. */
export function InterviewerAvatar({ isActive, size }: { isActive: boolean; size: number }) {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      isActive ? withRepeat(withTiming(PULSE_SCALE, PULSE_TIMING), -1, true) : withTiming(1),
    );
  }, [isActive, scale]);

  return (
    <View aria-hidden style={{ width: size, height: size, padding: size / 8 }}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.halo, pulseStyle]} />
      <LinearGradient
        colors={[colors.accent.DEFAULT, colors.accent.end]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.disc}
      >
        <Icon name="person" size={size / 3} />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { borderRadius: 999, backgroundColor: colors.accent.soft, boxShadow: shadows.accentGlow },
  disc: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: 999 },
});
