import { removeUnstorableCharacters } from "@twotide/domain";
import { type ReactNode, type Ref, useEffect, useRef, useState } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  Platform,
  useWindowDimensions,
} from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { getFontStyle } from "../../theme/fonts";
import { useTheme } from "../../theme/ThemeContext";
import typography from "../../theme/typography.json";

export type TextInputProps = Omit<NativeTextInputProps, "value"> & { ref?: Ref<NativeTextInput> };

/**
 * An undecorated input. It is uncontrolled, since writing its text back interrupts Korean, Japanese
 * and Chinese composition. Change `key` to replace the text with `defaultValue`.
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
  const { fontScale } = useWindowDimensions();

  // The native input returns to `defaultValue` when its text style changes, as when the system
  // switches to dark mode. That render therefore passes the latest text.
  const styleKey = `${colors.text} ${language} ${fontScale}`;
  const latestTextRef = useRef(defaultValue);
  const [snapshot, setSnapshot] = useState({ styleKey, text: defaultValue });
  if (snapshot.styleKey !== styleKey) setSnapshot({ styleKey, text: latestTextRef.current });

  // `ref.clear()` fires no change event, so its caller reports the new text in `defaultValue`.
  useEffect(() => {
    latestTextRef.current = defaultValue;
  }, [defaultValue]);

  function handleChangeText(text: string): void {
    latestTextRef.current = text;
    onChangeText?.(removeUnstorableCharacters(text));
  }

  return (
    <NativeTextInput
      defaultValue={snapshot.text}
      className={`min-w-0 text-label ${className}`}
      style={[
        getFontStyle("regular", language),
        { color: colors.text, outlineStyle: "solid", outlineWidth: 0 },
        // iOS draws a single line off centre when it has a line height.
        !inputProps.multiline && { lineHeight: undefined },
        style,
      ]}
      maxFontSizeMultiplier={typography.label.maxScale}
      placeholderTextColor={colors.textMuted}
      // iOS takes the caret's colour from `selectionColor`. Android draws it opaque behind the text.
      selectionColor={Platform.OS === "ios" ? colors.accent : colors.accentSoft}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      textAlignVertical={inputProps.multiline ? "top" : "center"}
      onChangeText={handleChangeText}
      {...inputProps}
    />
  );
}
