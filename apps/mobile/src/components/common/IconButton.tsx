import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { useTheme } from "../../theme/ThemeContext";
import { TONES, type Tone } from "../../theme/tokens";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: Tone;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  tone = "surface",
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      className={`h-11 w-11 items-center justify-center rounded-full ${isDisabled ? "opacity-40" : "opacity-100"}`}
      style={{ backgroundColor: colors[TONES[tone].background] }}
      onPress={() => onPress()}
    >
      <Icon icon={icon} color={TONES[tone].foreground} />
    </Touchable>
  );
}
