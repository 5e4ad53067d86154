import type { Mood } from "@twotide/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { useTheme } from "../../theme/ThemeContext";
import { type ColorToken, TONES, type Tone } from "../../theme/tokens";

/** The paths of assets/moods/. */
const FACES: Record<Mood, { background: ColorToken; path: string; faintPath?: string }> = {
  okay: { background: "surfaceMuted", path: "M17 20v2M31 20v2M18 31q6 1.5 12 0" },
  good: { background: "fertile", path: "M14 21q3-4 6 0M28 21q3-4 6 0M16 28q8 9 16 0" },
  onEdge: {
    background: "warningSoft",
    path: "M13 20h7v2.5M28 20h7v2.5M16 32l4-2.5 4 2.5 4-2.5 4 2.5",
  },
  down: { background: "accentSoft", path: "M14 21q3 3 6 0M28 21q3 3 6 0M18 33q6-6 12 0" },
  anxious: {
    background: "warningSoft",
    path: "M13.5 17.5l6-2.5M34.5 17.5l-6-2.5M17 22v2M31 22v2M17 32q2.3-2.6 4.7 0t4.6 0 4.7 0",
  },
  drained: {
    background: "surfaceMuted",
    path: "M13 21.5q4 2 7.5-1M35 21.5q-4 2-7.5-1M20 33q4-1.5 8 0",
    faintPath: "M15 26q2.5.8 5-.6M33 26q-2.5.8-5-.6",
  },
  irritated: {
    background: "periodSoft",
    path: "M13.5 16l7 3.5M34.5 16l-7 3.5M17 23v1.5M31 23v1.5M18 32.5q6-3 12 0",
  },
  overwhelmed: {
    background: "periodSoft",
    path: "M14 18l6 3-6 3M34 18l-6 3 6 3M18.5 34q1-5.5 5.5-5.5t5.5 5.5z",
  },
};

type MoodFaceProps = {
  mood: Mood;
  size: number;
  /** Replaces the mood's own colours. */
  tone?: Tone;
};

export function MoodFace({ mood, size, tone }: MoodFaceProps): ReactNode {
  const { colors } = useTheme();
  const { background, path, faintPath } = FACES[mood];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={24} fill={colors[tone ? TONES[tone].background : background]} />
        <G
          fill="none"
          stroke={colors[tone ? TONES[tone].foreground : "text"]}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={path} strokeWidth={2} />
          {faintPath ? <Path d={faintPath} strokeWidth={1.2} opacity={0.55} /> : null}
        </G>
      </Svg>
    </View>
  );
}
