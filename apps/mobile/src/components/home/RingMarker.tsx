import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";

import { ANIMATION_DURATION_MS } from "../../theme/tokens";
import { Text } from "../common/Text";
import { getDayAngle, getRingPoint } from "./ringGeometry";

const MARKER_RADIUS = 16;

type RingMarkerProps = { cycleDay: number; dayCount: number };

/** Animates its angle, not its position, so that it travels along the ring. */
export function RingMarker({ cycleDay, dayCount }: RingMarkerProps): ReactNode {
  const targetAngle = getDayAngle(cycleDay - 1, dayCount);
  const angle = useDerivedValue(() => withTiming(targetAngle, { duration: ANIMATION_DURATION_MS }));
  const positionStyle = useAnimatedStyle(() => {
    const point = getRingPoint(angle.value);
    return { transform: [{ translateX: point.x }, { translateY: point.y }] };
  });

  return (
    <Animated.View
      aria-hidden
      style={[{ position: "absolute", top: -MARKER_RADIUS, left: -MARKER_RADIUS }, positionStyle]}
    >
      <View
        className="items-center justify-center rounded-full border-2 border-surface bg-today"
        style={{ width: 2 * MARKER_RADIUS, height: 2 * MARKER_RADIUS }}
      >
        <Text variant="secondaryDense" weight="semibold" color="onToday" isLatin>
          {cycleDay}
        </Text>
      </View>
    </Animated.View>
  );
}
