import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import { CONTROL_SHADOW, type ColorToken } from "../../theme/tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type SegmentedControlProps<Value> = {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Value[];
  getLabel: (option: Value) => string;
  value: Value | null;
  /** Also called for the selected option, so the caller can clear it. */
  onSelect: (option: Value) => void;
  selectedColor?: ColorToken;
};

/** The options wrap onto more rows when their labels do not fit on one. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  getLabel,
  value,
  onSelect,
  selectedColor = "text",
}: SegmentedControlProps<Value>): ReactNode {
  // A shadow does not show on a dark ground, so an outline marks the selection there.
  const outlineClassName =
    useTheme().colorScheme === "dark" ? "border-controlBorder" : "border-surface";

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[22px] bg-surfaceMuted"
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={getLabel(option)}
            aria-checked={isSelected}
            className="min-h-11 min-w-11 max-w-full grow items-center justify-center px-2 py-2"
            onPress={() => onSelect(option)}
          >
            {isSelected && (
              <View
                className={`absolute inset-[3px] rounded-[19px] border bg-surface ${outlineClassName}`}
                style={CONTROL_SHADOW}
              />
            )}
            <Text
              weight={isSelected ? "semibold" : "medium"}
              color={isSelected ? selectedColor : "textMuted"}
              className="text-center"
            >
              {getLabel(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
