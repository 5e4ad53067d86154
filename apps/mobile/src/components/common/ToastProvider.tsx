import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRequiredContext } from "../../contexts/useRequiredContext";
import { ANIMATION_DURATION_MS, FLOATING_SHADOW } from "../../theme/tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TOAST_DURATION_MS = 4000;
const UNDO_TOAST_DURATION_MS = 8000;
/** Clears a tab bar or a footer button. */
const BOTTOM_OFFSET = 80;

type Toast = {
  message: string;
  onUndo?: () => void;
  /** Lifts the toast above a floating button. */
  extraBottomOffset?: number;
};
type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.onUndo ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function undoAction(): void {
    setToast(null);
    toast?.onUndo?.();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
          exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
          style={{
            position: "absolute",
            left: 16,
            right: 16,
            bottom: insets.bottom + BOTTOM_OFFSET + (toast.extraBottomOffset ?? 0),
          }}
        >
          <View
            className="min-h-[52px] flex-row flex-wrap content-center items-center justify-end rounded-field bg-today"
            style={FLOATING_SHADOW}
          >
            <Text weight="medium" color="onToday" className="shrink grow basis-48 px-4 py-3">
              {toast.message}
            </Text>
            {toast.onUndo && (
              <Touchable
                aria-label={t("actions.undo")}
                className="min-h-[52px] justify-center px-4"
                onPress={undoAction}
              >
                <Text weight="semibold" color="onToday" className="underline">
                  {t("actions.undo")}
                </Text>
              </Touchable>
            )}
          </View>
        </Animated.View>
      )}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, "ToastContext");
}
