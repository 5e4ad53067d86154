import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { ANIMATION_DURATION_MS } from "../../theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: "button" | "checkbox" | "radio";
  isSelected?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  accessibilityLabel?: string;
};

/** Drawn 38 points high inside a 44-point touch target. */
export function Chip({
  label,
  onPress,
  role = "checkbox",
  isSelected = false,
  icon,
  trailing,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const color = isSelected ? "onAccent" : "text";
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, { duration: ANIMATION_DURATION_MS }),
  }));

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      className="shrink py-[3px]"
      onPress={() => onPress()}
    >
      <View className="min-h-[38px] min-w-11 flex-row items-center justify-center gap-1.5 px-3.5 py-1.5">
        <View className="absolute inset-0 rounded-card border border-border bg-surface" />
        <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
          <View className="flex-1 rounded-card bg-accent" />
        </Animated.View>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text weight="medium" color={color} className="shrink">
          {label}
        </Text>
        {trailing}
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-x-2 gap-y-0.5">{children}</View>;
}
