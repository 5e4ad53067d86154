import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useTheme } from "../../theme/ThemeContext";
import type { Palette } from "../../theme/tokens";

type AppMarkProps = { size: number; palette?: Palette };

/** assets/icon.svg in `palette`, which defaults to the current theme's. */
export function AppMark({ size, palette }: AppMarkProps): ReactNode {
  const theme = useTheme();
  const colors = palette ?? theme.colors;
  return (
    <View
      aria-hidden
      className="overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        backgroundColor: colors.accentSoft,
      }}
    >
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Circle cx={40} cy={42} r={23} fill={colors.surface} />
        <Circle cx={63} cy={50} r={15} fill={colors.period} />
        <Path d="M0 56Q24 68 48 59T96 57V96H0z" fill={colors.predicted} />
        <Path d="M0 72Q24 58 48 70T96 70V96H0z" fill={colors.accent} />
      </Svg>
    </View>
  );
}
