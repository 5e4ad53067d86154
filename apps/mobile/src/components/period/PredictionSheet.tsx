import { useNavigation } from "@react-navigation/native";
import { getCycleStatus, MAX_CYCLE_LENGTH, MIN_CYCLE_LENGTH } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { useCycleContext } from "../../hooks/useCycleContext";
import { capitalizeText } from "../../utils/capitalizeText";
import { BottomSheet } from "../common/BottomSheet";
import { ListRow } from "../common/ListRow";
import { RowList } from "../common/RowGroup";
import { Text } from "../common/Text";
import { LikelyRangeStrip } from "./LikelyRangeStrip";

/** Explains the next period's prediction. Renders nothing when there is none. */
export function PredictionSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(["home", "records", "common"]);
  const { formatDate, formatDateRange } = useLocale();
  const navigation = useNavigation();
  const context = useCycleContext();
  const status = getCycleStatus(context);
  if (!("prediction" in status)) return null;

  const { prediction } = status;
  const { assumedReason, avgCycle } = prediction;
  const isLate = status.kind === "late";
  const range = {
    earliest: formatDate(prediction.earliestStart, "short"),
    latest: formatDate(prediction.latestStart, "short"),
  };
  const rangeText = assumedReason
    ? t(`prediction.assumedRange.${assumedReason}`, {
        ...range,
        length: avgCycle,
        minLength: MIN_CYCLE_LENGTH,
        maxLength: MAX_CYCLE_LENGTH,
      })
    : t("prediction.range", { ...range, count: prediction.averagedLengths.length });

  function openSettings(): void {
    onClose();
    navigation.navigate("CycleSettings");
  }

  return (
    <BottomSheet onClose={onClose}>
      <View>
        <Text variant="secondary" weight="medium" color="textMuted">
          {isLate ? t("prediction.expectedOverline") : t("records:nextPeriod")}
        </Text>
        <Text role="heading" variant="title">
          {capitalizeText(formatDate(prediction.nextStart, "longWithWeekday"))}
        </Text>
      </View>
      <LikelyRangeStrip prediction={prediction} />
      <Text color="textMuted">{rangeText}</Text>
      {isLate && <Text color="textMuted">{t("prediction.lateNote")}</Text>}
      <RowList>
        <ListRow
          title={assumedReason ? t("prediction.assumedCycle") : t("records:averageCycle")}
          value={t("common:dayCount", { count: avgCycle })}
        />
        <ListRow
          title={
            prediction.averagedPeriodCount === 0
              ? t("prediction.assumedPeriod")
              : t("records:averagePeriod")
          }
          value={t("common:dayCount", { count: prediction.avgPeriod })}
        />
        {!context.cycleSettings.isFertileWindowHidden && (
          <>
            <ListRow
              title={t("records:ovulation")}
              subtitle={prediction.isOvulationFromTest ? t("prediction.fromTest") : undefined}
              value={formatDate(prediction.ovulationDate, "short")}
            />
            <ListRow
              title={t("records:fertileWindow")}
              value={formatDateRange(prediction.fertileStart, prediction.fertileEnd)}
            />
          </>
        )}
        <ListRow title={t("prediction.settings")} titleColor="accent" onPress={openSettings} />
      </RowList>
      <Text variant="caption" color="textMuted">
        {t("common:disclaimer")}
      </Text>
    </BottomSheet>
  );
}
