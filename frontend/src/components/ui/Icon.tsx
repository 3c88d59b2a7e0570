import Ionicons from "@expo/vector-icons/Ionicons";

import { useLayoutDirection } from "@/hooks/useLayoutDirection";

import { type Tone, TONE_PALETTES } from "./tones";

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON_PATTERN =
  /^((chevron|arrow|caret|return-down)-(back|forward|undo|redo)|log-|send|open)/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative icon: the enclosing control or text carries the accessible name. */
export function Icon({ name, size = 20, tone = "primary" }: IconProps) {
  const isMirrored = useLayoutDirection() === "rtl" && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={TONE_PALETTES[tone].text}
      style={isMirrored ? MIRRORED_STYLE : undefined}
    />
  );
}
