import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { ANIMATION_DURATION_MS } from "../../theme/tokens";
import type { MonthNavigation } from "./useMonthNavigation";

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 60;
const ENTRY_OFFSET = 120;
const FADE_DISTANCE = 320;
/** A release is projected this far ahead, so a short flick also counts as a swipe. */
const PROJECTION_SECONDS = 0.1;

type MonthSwiperProps = PropsWithChildren<{ monthNavigation: MonthNavigation }>;

/** `children` follow a horizontal drag, and the adjacent month slides in on release. */
export function MonthSwiper({ monthNavigation, children }: MonthSwiperProps): ReactNode {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.value) / FADE_DISTANCE),
    transform: [{ translateX: offset.value }],
  }));

  function completeSwipe(distance: number): void {
    const monthCount = distance < 0 ? 1 : -1;
    if (Math.abs(distance) < SWIPE_DISTANCE || !monthNavigation.canShiftMonth(monthCount)) return;
    monthNavigation.shiftMonth(monthCount);
    offset.set(monthCount * ENTRY_OFFSET);
  }

  const swipeGesture = Gesture.Pan()
    .withTestId("monthSwipe")
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      if (isReleased) completeSwipe(translationX + velocityX * PROJECTION_SECONDS);
      offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden pt-1">
        <Animated.View style={dragStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
