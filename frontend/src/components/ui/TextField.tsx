import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { clsx } from "clsx";
import { type ComponentType, type ReactNode, type Ref, useContext, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, type TextStyle, View } from "react-native";

import { colors } from "@/constants/theme";
import { getTextDirection } from "@/utils/textDirection";

import { CharacterCounter } from "./CharacterCounter";
import { Field } from "./Field";
import { Icon, type IconName } from "./Icon";
import { IsInsideSheetContext } from "./sheetContext";
import { getFontStyle, requiresSystemFont, TEXT_VARIANTS } from "./typography";

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
  error?: string;
  hint?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  /** ISO 639-1 code of the edited document. When omitted, the script of `value` decides. */
  language?: string;
  isLabelHidden?: boolean;
  action?: ReactNode;
}

// The library declares the ref as gesture-handler's wrapper type; at run time it is a TextInput.
const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

const SINGLE_LINE_STYLE: TextStyle = { minHeight: 54 };
const MULTILINE_STYLE: TextStyle = {
  minHeight: 96,
  maxHeight: 264,
  paddingVertical: 0,
  textAlignVertical: "top",
};

function getInputStyle(
  value: string,
  language: string | undefined,
  isMultiline: boolean,
): TextStyle {
  const direction = getTextDirection(value, language);
  const { lineHeight, ...fontStyle } = getFontStyle("body", requiresSystemFont(value, language));
  return {
    ...fontStyle,
    // A lineHeight moves the text of a single-line iOS input off centre.
    ...(isMultiline ? { ...MULTILINE_STYLE, lineHeight } : SINGLE_LINE_STYLE),
    flex: 1,
    minWidth: 0,
    color: colors.foreground.DEFAULT,
    writingDirection: direction,
    // Unlike Text, TextInput does not swap "left" and "right" in a right-to-left layout.
    textAlign: direction === "rtl" ? "right" : "left",
  };
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return "border-danger";
  return isFocused ? "border-accent" : "border-border";
}

export function TextField({
  label,
  icon,
  error,
  hint,
  characterLimit,
  language,
  isLabelHidden,
  action,
  className,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { i18n } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInsideSheetContext) ? SheetTextInput : TextInput;
  const { value, multiline = false } = inputProps;
  const textLanguage = value === "" ? i18n.language : language;
  const counter = characterLimit !== undefined && (
    <CharacterCounter length={value.length} limit={characterLimit} />
  );
  return (
    <View className={className}>
      <Field
        label={label}
        isLabelHidden={isLabelHidden}
        error={error}
        hint={hint}
        counter={counter}
      >
        <View
          className={clsx(
            "flex-row items-center gap-2.5 border bg-surface-icon ps-4",
            multiline ? "rounded-card py-3" : "rounded-row",
            action ? "pe-1.5" : "pe-4",
            getBorderClass(Boolean(error), isFocused),
          )}
        >
          {icon && !multiline && <Icon name={icon} tone={isFocused ? "accent" : "hint"} />}
          <Input
            accessibilityLabel={label}
            accessibilityHint={error || hint}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
            placeholderTextColor={colors.foreground.hint}
            selectionColor={colors.accent.DEFAULT}
            style={[getInputStyle(value, textLanguage, multiline), style]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
          {action}
        </View>
      </Field>
    </View>
  );
}
