import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useServices } from "../../contexts/ServicesContext";
import { ANIMATION_DURATION_MS, SCRIM_COLOR } from "../../theme/tokens";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

const DISMISS_DISTANCE = 80;

const styles = StyleSheet.create({
  scrim: { position: "absolute", inset: 0, backgroundColor: SCRIM_COLOR },
  container: { flex: 1, justifyContent: "flex-end" },
  panel: { flexShrink: 1 },
});

type SheetPanelProps = PropsWithChildren<{ title?: string; onClose: () => void }>;

function SheetPanel({ title, onClose, children }: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const insets = useSafeAreaInsets();

  const handleBackButton = useEffectEvent(onClose);
  useEffect(() => device.subscribeToBackButton(() => handleBackButton()), [device]);

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.value }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose();
      dragOffset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    });

  return (
    <View role="dialog" aria-modal className="absolute inset-0" onAccessibilityEscape={onClose}>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={styles.scrim}
      >
        <Pressable
          role="button"
          aria-label={t("actions.close")}
          className="flex-1"
          onPress={() => onClose()}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + 44 }]}
      >
        <Animated.View
          entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
          exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
          style={styles.panel}
        >
          <Animated.View style={[styles.panel, dragStyle]}>
            <View
              className="shrink rounded-t-sheet bg-surface"
              style={{ paddingBottom: insets.bottom }}
            >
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
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** Open while mounted. The scrim, a downward drag and Android's back button call `onClose`. */
export function BottomSheet(props: SheetPanelProps): ReactNode {
  // This runs before the panel mounts, so a field in the panel keeps its `autoFocus`.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}
