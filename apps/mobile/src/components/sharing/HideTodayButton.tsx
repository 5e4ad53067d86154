import Clock from "lucide-react-native/icons/clock";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import { TONES, type Tone } from "../../theme/tokens";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { HideNoticeSheet } from "./HideNoticeSheet";
import type { HideStatus } from "./useHideStatus";
import { useHideTodayButton } from "./useHideTodayButton";

const TONE_BY_STATUS: Record<HideStatus, Tone> = {
  shared: "surface",
  pending: "warning",
  hidden: "accent",
};

/** Renders nothing without a link. */
export function HideTodayButton(): ReactNode {
  const { t } = useTranslation("sharing");
  const { colors } = useTheme();
  const { partnerName, status, isUnhiding, isNoticeOpen, handlePress, closeNotice } =
    useHideTodayButton();

  if (!partnerName) return null;
  const { background, foreground } = TONES[TONE_BY_STATUS[status]];
  const label = t(`hide.status.${status}`);
  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={isUnhiding}
        accessibilityHint={status === "hidden" ? t("hide.unhideHint") : undefined}
        className="min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full px-3.5 py-1"
        style={{ backgroundColor: colors[background] }}
        onPress={() => handlePress()}
      >
        {isUnhiding ? (
          <ActivityIndicator color={colors[foreground]} />
        ) : (
          <Icon icon={status === "pending" ? Clock : EyeOff} size={18} color={foreground} />
        )}
        <Text
          variant={status === "pending" ? "secondaryDense" : "bodyDense"}
          weight="medium"
          color={foreground}
          className="shrink"
        >
          {label}
        </Text>
      </Touchable>
      {isNoticeOpen && <HideNoticeSheet partnerName={partnerName} onClose={closeNotice} />}
    </>
  );
}
