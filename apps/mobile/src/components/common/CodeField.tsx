import { type ReactNode, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import { ErrorText } from "./ErrorText";
import { Text } from "./Text";

// iOS delivers no touches, and so no paste menu, to a view with an opacity below 0.01.
const INVISIBLE_INPUT_STYLE = { opacity: 0.02, color: "transparent" };

type CodeFieldProps = TextInputProps & {
  label: string;
  length: number;
  value: string;
  errorMessage?: string;
};

/** One box per character, under a single input so that paste and autofill work. */
export function CodeField({
  label,
  length,
  value,
  errorMessage,
  ...inputProps
}: CodeFieldProps): ReactNode {
  const { colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const positions = Array.from({ length }, (_, index) => index);

  function getBorderClassName(position: number): string {
    if (errorMessage) return "border-2 border-danger";
    return isFocused && position === value.length
      ? "border-2 border-accent"
      : "border border-border";
  }

  return (
    <View className="gap-3">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {positions.map((position) => (
            <View
              key={position}
              className={`h-[62px] flex-1 items-center justify-center rounded-field bg-surface ${getBorderClassName(position)}`}
            >
              <Text variant="titleDense" isLatin>
                {value[position]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          caretHidden
          autoCorrect={false}
          keyboardAppearance={colorScheme}
          className="absolute inset-0"
          style={INVISIBLE_INPUT_STYLE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
      <ErrorText message={errorMessage} />
    </View>
  );
}
