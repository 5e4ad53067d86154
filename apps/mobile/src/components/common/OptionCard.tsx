import Check from "lucide-react-native/icons/check";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { CARD_SHADOW } from "../../theme/tokens";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full border ${isSelected ? "border-accent bg-accent" : "border-controlBorder bg-surface"}`}
    >
      {isSelected && <Icon icon={Check} size={16} color="onAccent" />}
    </View>
  );
}

type OptionCardProps = PropsWithChildren<{
  label: string;
  /** Read by screen readers after `label`. */
  hint?: string;
  isSelected: boolean;
  onPress: () => void;
}>;

/** A card that is one choice of several. `children` form a row that includes a RadioMark. */
export function OptionCard({
  label,
  hint,
  isSelected,
  onPress,
  children,
}: OptionCardProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isSelected}
      className={`flex-row items-center gap-3 rounded-card border-2 bg-surface p-3.5 ${isSelected ? "border-accent" : "border-surface"}`}
      style={CARD_SHADOW}
      onPress={() => onPress()}
    >
      {children}
    </Touchable>
  );
}
