import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useTheme } from "../../theme/ThemeContext";
import { Icon } from "./Icon";

type TideIllustrationProps = { icon: LucideIcon; size: number };

/** assets/empty-state.svg in the current theme, with `icon` on its moon. */
export function TideIllustration({ icon, size }: TideIllustrationProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-full bg-accentSoft"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Circle cx={48} cy={37.5} r={23} fill={colors.surface} />
        <Path d="M0 66Q24 78 48 70T96 68V96H0z" fill={colors.predicted} />
        <Path d="M0 80Q24 68 48 79T96 79V96H0z" fill={colors.accent} />
      </Svg>
      <View className="absolute inset-x-0 top-0 h-[78%] items-center justify-center">
        <Icon icon={icon} size={size / 4} color="accent" />
      </View>
    </View>
  );
}
