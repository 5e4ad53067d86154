import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ANIMATION_DURATION_MS, FLOATING_SHADOW } from "../../theme/tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Clears a tab bar or a footer button. */
const BOTTOM_OFFSET = 80;

export type Toast = {
  message: string;
  onUndo?: () => void;
  /** Lifts the toast above a floating button. */
  extraBottomOffset?: number;
};

export function ToastView({ message, onUndo, extraBottomOffset = 0 }: Toast): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + BOTTOM_OFFSET + extraBottomOffset;

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={{ position: "absolute", left: 16, right: 16, bottom }}
    >
      <Animated.View
        entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
      >
        <View
          className="min-h-[52px] flex-row flex-wrap content-center items-center justify-end rounded-field bg-today"
          style={FLOATING_SHADOW}
        >
          <Text weight="medium" color="onToday" className="max-w-full grow basis-48 px-4 py-3">
            {message}
          </Text>
          {onUndo && (
            <Touchable
              aria-label={t("actions.undo")}
              className="min-h-[52px] justify-center px-4"
              onPress={() => onUndo()}
            >
              <Text weight="semibold" color="onToday" className="underline">
                {t("actions.undo")}
              </Text>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}
