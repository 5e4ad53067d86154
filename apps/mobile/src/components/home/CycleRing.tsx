import type { CalendarDayState } from "@twotide/domain";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { useTheme } from "../../theme/ThemeContext";
import { TONES } from "../../theme/tokens";
import { RingMarker } from "./RingMarker";
import {
  getArcPath,
  getDayAngle,
  getRingPoint,
  listRingBands,
  RING_SIZE,
  RING_STROKE_WIDTH,
} from "./ringGeometry";

// Each tide is a wave closed by an arc of radius 96 around the ring's centre.
const BACK_TIDE_PATH = "M72.3 207.8C118 220 158 181 215.4 190A96 96 0 0 1 72.3 207.8z";
const FRONT_TIDE_PATH = "M62.7 198C108 187 150 220 199.5 208A96 96 0 0 1 62.7 198z";

function DayDot({ state, angle }: { state: CalendarDayState; angle: number }): ReactNode {
  const { colors } = useTheme();
  const point = getRingPoint(angle);

  if (state === "ovulation") {
    return (
      <Circle
        cx={point.x}
        cy={point.y}
        r={4}
        fill={colors.surface}
        stroke={colors.onFertile}
        strokeWidth={2}
      />
    );
  }
  const { foreground } = TONES[state === "none" ? "muted" : state];
  return <Circle cx={point.x} cy={point.y} r={1.5} fill={colors[foreground]} opacity={0.55} />;
}

type CycleRingProps = PropsWithChildren<{
  days: CalendarDayState[];
  /** The marked day. `null` draws no marker. */
  cycleDay: number | null;
  /** Brings the period's tide to the front. */
  isInPeriod: boolean;
}>;

/** `children` fill the centre. */
export function CycleRing({ days, cycleDay, isInPeriod, children }: CycleRingProps): ReactNode {
  const { colors } = useTheme();
  const dayCount = days.length;

  return (
    <View style={{ width: RING_SIZE, height: RING_SIZE }}>
      <View aria-hidden>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Path d={BACK_TIDE_PATH} fill={isInPeriod ? colors.accentSoft : colors.periodSoft} />
          <Path d={FRONT_TIDE_PATH} fill={isInPeriod ? colors.periodSoft : colors.accentSoft} />
          <G fill="none" strokeWidth={RING_STROKE_WIDTH} strokeLinecap="round">
            <Path d={getArcPath(0, dayCount - 1, dayCount)} stroke={colors.surfaceMuted} />
            {listRingBands(days)
              .reverse()
              .map(({ state, firstIndex, lastIndex }) => (
                <Path
                  key={lastIndex}
                  d={getArcPath(firstIndex, lastIndex, dayCount)}
                  stroke={colors[state]}
                />
              ))}
          </G>
          {days.map((state, index) => {
            const angle = getDayAngle(index, dayCount);
            return <DayDot key={angle} state={state} angle={angle} />;
          })}
        </Svg>
      </View>
      <View className="absolute inset-x-9 top-0 bottom-3 items-center justify-center">
        {children}
      </View>
      {cycleDay !== null && <RingMarker cycleDay={cycleDay} dayCount={dayCount} />}
    </View>
  );
}
