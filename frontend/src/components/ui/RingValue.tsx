import { BaseText } from "./BaseText";

const LINE_HEIGHT_RATIO = 1.2;

/** The number inside a ring. It is sized to the ring, so the system text size does not apply. */
export function RingValue({ text, fontSize }: { text: string; fontSize: number }) {
  return (
    <BaseText
      variant="display"
      align="center"
      direction="ltr"
      usesSystemFont={false}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
    >
      {text}
    </BaseText>
  );
}
