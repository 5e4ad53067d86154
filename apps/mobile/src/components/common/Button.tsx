import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import type { ColorToken } from "../../theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonStyle = { className: string; color: ColorToken };

const VARIANTS = {
  primary: { className: "bg-accent", color: "onAccent" },
  secondary: { className: "border border-border bg-surface", color: "text" },
  text: { className: "", color: "accent" },
  period: { className: "bg-period", color: "onPeriod" },
  periodSoft: { className: "bg-periodSoft", color: "periodText" },
  periodOutline: { className: "border-2 border-periodText bg-periodSoft", color: "periodText" },
  danger: { className: "bg-danger", color: "onDanger" },
  dangerText: { className: "", color: "danger" },
  onAccent: { className: "bg-onAccent", color: "accent" },
  onAccentOutline: { className: "border border-onAccent", color: "onAccent" },
} satisfies Record<string, ButtonStyle>;
type ButtonVariant = keyof typeof VARIANTS;

function getDisabledStyle(variant: ButtonVariant): ButtonStyle {
  const hasShape = VARIANTS[variant].className !== "";
  return { className: hasShape ? "bg-surfaceMuted" : "", color: "textMuted" };
}

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `compact` is for buttons that share a row. */
  size?: "regular" | "compact";
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  isSelected?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  isDisabled = false,
  isSelected,
  accessibilityLabel = label,
  className = "",
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const style = isDisabled ? getDisabledStyle(variant) : VARIANTS[variant];
  const sizeClassName =
    size === "regular" ? "min-h-[52px] gap-2 px-5" : "min-h-[46px] gap-1.5 px-3";

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      aria-selected={isSelected}
      disabled={isDisabled || isLoading}
      className={`max-w-full flex-row items-center justify-center rounded-[26px] py-2 ${sizeClassName} ${style.className} ${className}`}
      onPress={() => onPress()}
    >
      {isLoading && <ActivityIndicator color={colors[style.color]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={style.color} />}
      <Text variant="label" weight="semibold" color={style.color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
