import Info from "lucide-react-native/icons/info";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCycleContext } from "../../hooks/useCycleContext";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { PredictionSheet } from "../period/PredictionSheet";
import { CycleRing } from "./CycleRing";
import { listRingDays } from "./ringGeometry";
import type { HomeStatus } from "./useHomeStatus";
import { useRingText } from "./useRingText";

/** The ring with its text. With a prediction, it is the button that opens the details. */
export function CycleOverview({ status }: { status: HomeStatus }): ReactNode {
  const { t } = useTranslation("home");
  const context = useCycleContext();
  const { overline, headline, caption, isPhrase } = useRingText(status);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPrediction = "prediction" in status;
  const label = `${overline} ${headline}, ${caption}`;

  const ring = (
    <CycleRing
      days={listRingDays(context, status)}
      cycleDay={hasPrediction ? status.cycleDay : null}
      isInPeriod={status.kind === "period"}
    >
      <Text variant="bodyDense" weight="medium" color="textMuted" className="px-3 text-center">
        {overline}
      </Text>
      <Text
        variant={isPhrase ? "titleDense" : "hero"}
        numberOfLines={1}
        adjustsFontSizeToFit
        className={isPhrase ? "py-2" : "py-0.5"}
      >
        {headline}
      </Text>
      <View className="max-w-full flex-row items-center gap-1 px-2">
        <Text variant="secondaryDense" color="textMuted" className="shrink text-center">
          {caption}
        </Text>
        {hasPrediction && <Icon icon={Info} size={15} color="textMuted" />}
      </View>
    </CycleRing>
  );

  if (!hasPrediction) {
    return (
      <View accessible aria-label={label} aria-busy={status.kind === "loading"}>
        {ring}
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityHint={t("ring.detailsHint")}
        onPress={() => setIsSheetOpen(true)}
      >
        {ring}
      </Touchable>
      {isSheetOpen && <PredictionSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
