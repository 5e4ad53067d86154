import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { ErrorText } from "./ErrorText";
import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";

type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps `label` for screen readers only, where a heading already names the field. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  shape?: "field" | "pill";
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** A labelled, uncontrolled input with its error beside it. `className` styles the input. */
export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  shape = "field",
  leading,
  trailing,
  className = "",
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const focusClassName = isFocused ? "border-accent" : "border-border";
  const shapeClassName = shape === "pill" ? "rounded-[26px]" : "rounded-field";

  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <Text aria-hidden variant="secondary" weight="semibold" color="textMuted" className="px-2">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2 border bg-surface pl-4 ${trailing ? "pr-1" : "pr-4"} ${shapeClassName} ${errorMessage ? "border-danger" : focusClassName}`}
      >
        {leading}
        <TextInput
          aria-label={label}
          className={`min-h-[50px] flex-1 px-0 py-3.5 ${className}`}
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
        {trailing}
      </View>
      <ErrorText message={errorMessage} />
    </View>
  );
}
