import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ANIMATION_DURATION_MS } from "../../theme/tokens";
import { Text } from "./Text";

const DISMISS_DISTANCE = 80;

export type SheetPanelProps = PropsWithChildren<{ title?: string; onClose: () => void }>;

/** The surface of a BottomSheet: its drag handle and its scrolling content. */
export function SheetPanel({ title, onClose, children }: SheetPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.value }] }));
  const dragGesture = Gesture.Pan()
    .withTestId("sheetDrag")
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose();
      dragOffset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    });

  return (
    <Animated.View style={[{ flexShrink: 1 }, dragStyle]}>
      <View className="shrink rounded-t-sheet bg-surface" style={{ paddingBottom: insets.bottom }}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="items-center pt-2.5 pb-4">
            <View className="h-[5px] w-[38px] rounded-full bg-border" />
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-4 px-5 pb-4"
        >
          {title ? (
            <Text role="heading" variant="title">
              {title}
            </Text>
          ) : null}
          {children}
        </ScrollView>
      </View>
    </Animated.View>
  );
}
