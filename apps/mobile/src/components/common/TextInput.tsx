import { removeUnstorableCharacters } from "@twotide/domain";
import { type ReactNode, type Ref, useState } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { getFontStyle } from "../../theme/fonts";
import { useTheme } from "../../theme/ThemeContext";
import typography from "../../theme/typography.json";

export type TextInputProps = Omit<NativeTextInputProps, "value"> & { ref?: Ref<NativeTextInput> };

/**
 * An undecorated input. It is uncontrolled, since writing its text back interrupts Korean, Japanese
 * and Chinese composition. `defaultValue` is read once: change `key` to replace the text.
 */
export function TextInput({
  defaultValue,
  onChangeText,
  className = "",
  style,
  ...inputProps
}: TextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { language } = useLocale();
  const [initialText] = useState(defaultValue);

  return (
    <NativeTextInput
      defaultValue={initialText}
      className={`min-w-0 text-label ${className}`}
      style={[
        getFontStyle("regular", language),
        { color: colors.text, outlineStyle: "solid", outlineWidth: 0 },
        style,
      ]}
      maxFontSizeMultiplier={typography.label.maxScale}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      textAlignVertical={inputProps.multiline ? "top" : "center"}
      onChangeText={(text) => onChangeText?.(removeUnstorableCharacters(text))}
      {...inputProps}
    />
  );
}
