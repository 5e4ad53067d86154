import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useServices } from "../../contexts/ServicesContext";
import { ANIMATION_DURATION_MS, SCRIM_COLOR } from "../../theme/tokens";
import { Overlay } from "./Overlay";
import { SheetPanel, type SheetPanelProps } from "./SheetPanel";
import { useDismissToastOnMount } from "./ToastProvider";

const MIN_SCRIM_HEIGHT = 44;

const styles = StyleSheet.create({
  scrim: { position: "absolute", inset: 0, backgroundColor: SCRIM_COLOR },
  container: { flex: 1, justifyContent: "flex-end" },
});

function SheetDialog({ onClose, ...panelProps }: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const insets = useSafeAreaInsets();

  const handleBackButton = useEffectEvent(onClose);
  useEffect(() => device.subscribeToBackButton(() => handleBackButton()), [device]);

  return (
    // A collapsed view would not receive VoiceOver's escape gesture.
    <View
      role="dialog"
      aria-modal
      collapsable={false}
      className="flex-1"
      onAccessibilityEscape={() => onClose()}
    >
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
      {/* A slide ends at the position measured at its start, so the keyboard must not move this view. */}
      <Animated.View
        entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
        exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + MIN_SCRIM_HEIGHT }]}
        >
          <SheetPanel onClose={onClose} {...panelProps} />
        </KeyboardAvoidingView>
      </Animated.View>
    </View>
  );
}

/** Open while mounted. The scrim, a downward drag and Android's back button call `onClose`. */
export function BottomSheet(props: SheetPanelProps): ReactNode {
  // An earlier toast would cover the sheet's content.
  useDismissToastOnMount();

  // This runs before the panel mounts, so a field in the panel keeps its `autoFocus`.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Overlay>
      <SheetDialog {...props} />
    </Overlay>
  );
}
