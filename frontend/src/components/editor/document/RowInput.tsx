import { useRef } from "react";
import { TextInput, type TextInputKeyPressEvent } from "react-native";

import type { TextVariant } from "@/components/ui";
import { getFontStyle, requiresSystemFont, TEXT_VARIANTS } from "@/components/ui/typography";
import { colors } from "@/constants/theme";
import { getLanguageDirection } from "@/utils/textDirection";

/** A longer text scrolls inside the input, which keeps its caret above the keyboard. */
const MAX_INPUT_HEIGHT = 188;
/** A Backspace this soon after other input is a held key, or the one that emptied the text. */
const KEY_REPEAT_THRESHOLD_MS = 150;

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
  const lastInputTime = useRef(0);

  function handleChangeText(newText: string): void {
    // Android reports the key press of composed text after its text change.
    lastInputTime.current = Date.now();
    onChangeText(newText);
  }

  function handleKeyPress({ nativeEvent }: TextInputKeyPressEvent): void {
    const isRepeat = Date.now() - lastInputTime.current < KEY_REPEAT_THRESHOLD_MS;
    lastInputTime.current = Date.now();
    if (nativeEvent.key === "Backspace" && text === "" && !isRepeat) onEmptyBackspace();
  }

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
      onChangeText={handleChangeText}
      onKeyPress={handleKeyPress}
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
