import { Image } from "react-native";

export function Logo({ size = 72 }: { size?: number }) {
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={require("../../../assets/splash-icon.png")}
      style={{ width: size, height: size }}
    />
  );
}
