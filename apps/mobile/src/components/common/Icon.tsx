import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import type { ColorToken } from "../../theme/tokens";

type IconProps = { icon: LucideIcon; size?: number; color?: ColorToken; isFilled?: boolean };

export function Icon({
  icon: Glyph,
  size = 20,
  color = "text",
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : "none"}
        strokeWidth={1.9}
      />
    </View>
  );
}
