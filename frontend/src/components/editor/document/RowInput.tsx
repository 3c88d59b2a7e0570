import { TextInput } from "react-native";

import type { TextVariant } from "@/components/ui";
import { getFontStyle, requiresSystemFont, TEXT_VARIANTS } from "@/components/ui/typography";
import { colors } from "@/constants/theme";
import { getLanguageDirection } from "@/utils/textDirection";

/** A longer text scrolls inside the input, which keeps its caret above the keyboard. */
const MAX_INPUT_HEIGHT = 188;

interface RowInputProps {
  label: string;
  placeholder: string;
  text: string;
  variant: TextVariant;
  language: string;
  shouldFocus: boolean;
  onChangeText(text: string): void;
  onEmptyBackspace(): void;
}

/** A borderless input with the metrics of the text that it replaces. */
export function RowInput({
  label,
  placeholder,
  text,
  variant,
  language,
  shouldFocus,
  onChangeText,
  onEmptyBackspace,
}: RowInputProps) {
  const direction = getLanguageDirection(language);
  return (
    <TextInput
      accessibilityLabel={label}
      autoFocus={shouldFocus}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      multiline
      placeholder={placeholder}
      placeholderTextColor={colors.foreground.hint}
      selectionColor={colors.accent.DEFAULT}
      value={text}
      onChangeText={onChangeText}
      onKeyPress={({ nativeEvent }) => {
        if (nativeEvent.key === "Backspace" && text === "") onEmptyBackspace();
      }}
      style={{
        ...getFontStyle(variant, requiresSystemFont(text, language)),
        flex: 1,
        maxHeight: MAX_INPUT_HEIGHT,
        paddingHorizontal: 0,
        paddingTop: 10,
        paddingBottom: 10,
        color: colors.foreground.DEFAULT,
        writingDirection: direction,
        textAlignVertical: "top",
        // "left" and "right" are physical sides on every platform in a left-to-right node.
        direction: "ltr",
        textAlign: direction === "rtl" ? "right" : "left",
      }}
    />
  );
}
