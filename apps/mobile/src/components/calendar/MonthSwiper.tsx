import { type PropsWithChildren, type ReactNode, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { ANIMATION_DURATION_MS } from "../../theme/tokens";
import type { MonthNavigation } from "./useMonthNavigation";

/** About the touch slop of the enclosing ScrollView. Whichever activates first cancels the other. */
const ACTIVATION_DISTANCE = 10;
const SWIPE_DISTANCE = 60;
const ENTRY_OFFSET = 120;
const FADE_DISTANCE = 320;
/** A release is projected this far ahead, so a short flick also counts as a swipe. */
const PROJECTION_SECONDS = 0.1;
const TIMING_CONFIG = { duration: ANIMATION_DURATION_MS };

type MonthSwiperProps = PropsWithChildren<{ monthNavigation: MonthNavigation }>;

/** `children` follow a horizontal drag, and slide in whenever the month changes. */
export function MonthSwiper({ monthNavigation, children }: MonthSwiperProps): ReactNode {
  const { month, canShiftMonth, shiftMonth } = monthNavigation;
  const previousMonthRef = useRef(month);
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  // Started on release instead, the animation would run on the old month until React commits.
  useLayoutEffect(() => {
    if (month === previousMonthRef.current) return;
    offset.set(month > previousMonthRef.current ? ENTRY_OFFSET : -ENTRY_OFFSET);
    offset.set(withTiming(0, TIMING_CONFIG));
    previousMonthRef.current = month;
  }, [month, offset]);

  function finishDrag(distance: number): void {
    const monthCount = distance < 0 ? 1 : -1;
    if (Math.abs(distance) >= SWIPE_DISTANCE && canShiftMonth(monthCount)) shiftMonth(monthCount);
    else offset.set(withTiming(0, TIMING_CONFIG));
  }

  // Both callbacks are worklets, so the grid follows the finger while JavaScript is busy.
  const swipeGesture = Gesture.Pan()
    .withTestId("monthSwipe")
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      scheduleOnRN(finishDrag, isReleased ? translationX + velocityX * PROJECTION_SECONDS : 0);
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden pt-1">
        {/* Android would otherwise fade each disc and band separately and show their overlap. */}
        <Animated.View needsOffscreenAlphaCompositing style={dragStyle}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
