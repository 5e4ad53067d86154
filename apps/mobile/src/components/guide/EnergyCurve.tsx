import type { Phase } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "../../theme/ThemeContext";
import { ANIMATION_DURATION_MS, TONES, type Tone } from "../../theme/tokens";
import { Text } from "../common/Text";

const EXAMPLE_CYCLE_LENGTH = 28;
const WEEK_END_DAYS = [7, 14, 21, 28];

/** Matches the `days` text of each phase. */
const DAY_RANGE_BY_PHASE: Record<Phase, { firstDay: number; lastDay: number }> = {
  menstrual: { firstDay: 1, lastDay: 5 },
  follicular: { firstDay: 6, lastDay: 12 },
  ovulatory: { firstDay: 13, lastDay: 15 },
  luteal: { firstDay: 16, lastDay: 28 },
};

/** An illustration at 12 units a day. It holds no measured or personal data. */
const CURVE_PATH =
  "M0 73C10 78 20 81 32 81C76 81 108 16 162 16C200 16 226 41 262 53C290 62 308 73 336 75";
const VIEW_BOX_WIDTH = 336;
const VIEW_BOX_HEIGHT = 96;

const styles = StyleSheet.create({
  plot: { aspectRatio: VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT },
  band: { position: "absolute", top: 0, bottom: 0, gap: 4 },
});

function getCycleShare(dayCount: number): `${number}%` {
  return `${(dayCount / EXAMPLE_CYCLE_LENGTH) * 100}%`;
}

type EnergyCurveProps = { phase: Phase; tone: Tone };

function PhaseBand({ phase, tone }: EnergyCurveProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const { firstDay, lastDay } = DAY_RANGE_BY_PHASE[phase];
  const left = getCycleShare(firstDay - 1);
  const width = getCycleShare(lastDay - firstDay + 1);
  const positionStyle = useAnimatedStyle(() => ({
    left: withTiming(left, { duration: ANIMATION_DURATION_MS }),
    width: withTiming(width, { duration: ANIMATION_DURATION_MS }),
  }));

  return (
    <Animated.View style={[styles.band, positionStyle]}>
      <View className="flex-1 rounded-t-tile" style={{ backgroundColor: colors[background] }} />
      <View className="h-1 rounded-full" style={{ backgroundColor: colors[foreground] }} />
    </Animated.View>
  );
}

/** Energy over an example cycle, with the days of `phase` highlighted in `tone`. */
export function EnergyCurve({ phase, tone }: EnergyCurveProps): ReactNode {
  const { t } = useTranslation("guide");
  const { colors } = useTheme();

  return (
    <View accessible role="img" aria-label={t("curve.description")} className="gap-1.5">
      <View className="pb-2">
        <View className="absolute inset-x-0 bottom-0 h-1 rounded-full bg-surfaceMuted" />
        <PhaseBand phase={phase} tone={tone} />
        <View style={styles.plot}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
            <Path d={`${CURVE_PATH}V${VIEW_BOX_HEIGHT}H0Z`} fill={colors.fertile} opacity={0.35} />
            <Path d={CURVE_PATH} fill="none" stroke={colors.accent} strokeWidth={2.5} />
          </Svg>
        </View>
      </View>
      <View className="flex-row">
        <Text variant="captionDense" color="textMuted" className="absolute">
          {t("curve.firstDay")}
        </Text>
        {WEEK_END_DAYS.map((day) => (
          <Text key={day} variant="captionDense" color="textMuted" className="flex-1 text-right">
            {day}
          </Text>
        ))}
      </View>
    </View>
  );
}
