import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useTheme } from "../../theme/ThemeContext";

const LAYER_PROPS = {
  width: "100%",
  height: "100%",
  viewBox: "0 140 390 280",
  style: StyleSheet.absoluteFill,
};

type TideSceneProps = {
  /** Gives the scene its size. */
  className: string;
  /** Ends the scene with a wave in the screen's background colour. */
  hasWavyEdge?: boolean;
};

/** assets/welcome.svg in the current theme. The tides stretch to any size and the moons stay round. */
export function TideScene({ className, hasWavyEdge = false }: TideSceneProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const moonColor = colorScheme === "dark" ? colors.text : colors.surface;

  return (
    <View aria-hidden className={className}>
      <Svg {...LAYER_PROPS} preserveAspectRatio="xMidYMax meet">
        <Circle cx={170} cy={232} r={86} fill={moonColor} />
        <Circle cx={252} cy={262} r={58} fill={colors.period} />
      </Svg>
      <Svg {...LAYER_PROPS} preserveAspectRatio="none">
        <Path d="M0 282Q98 342 195 292T390 282V420H0z" fill={colors.predicted} />
        <Path d="M0 336Q98 276 195 330T390 330V420H0z" fill={colors.accent} />
        {hasWavyEdge && <Path d="M0 392Q98 424 195 396T390 388V420H0z" fill={colors.background} />}
      </Svg>
    </View>
  );
}
