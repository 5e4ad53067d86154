import { useNavigation } from "@react-navigation/native";
import { addDays, findUnloggedPeriod } from "@twotide/domain";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { useCycleContext } from "../../hooks/useCycleContext";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Card } from "../common/Card";
import { IconTile } from "../common/IconTile";
import { Text } from "../common/Text";
import { useShowToast } from "../common/ToastProvider";
import { useCycleAnswers } from "./useCycleAnswers";

/** Asks about an unusually long cycle. Renders nothing when there is no question. */
export function UnloggedPeriodCard(): ReactNode {
  const { t } = useTranslation("cycle");
  const { formatDate, formatDateRange } = useLocale();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { setExcluded, confirmLength } = useCycleAnswers();
  const { analysis, cycleSettings } = useCycleContext();
  const question = useMemo(
    () => findUnloggedPeriod(analysis.cycles, cycleSettings),
    [analysis, cycleSettings],
  );

  if (!question) return null;
  const { startDate, cycleLength, estimatedCycleCount, suggestedStartDate } = question;
  const range = formatDateRange(startDate, addDays(startDate, cycleLength - 1));

  function suggestPeriod(): void {
    navigation.navigate("EditPeriods", { initialDate: suggestedStartDate, isSuggestedStart: true });
  }

  function excludeCycle(): void {
    const onUndo = setExcluded(startDate, true);
    showToast({ message: t("unlogged.excluded"), onUndo });
  }

  function keepCycle(): void {
    const onUndo = confirmLength(startDate);
    showToast({ message: t("unlogged.kept"), onUndo });
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={CircleQuestionMark} tone="warning" />
        <View className="flex-1">
          <Text role="heading" weight="semibold">
            {t("unlogged.title")}
          </Text>
          <Text variant="secondary" color="textMuted">
            {estimatedCycleCount === 2
              ? t("unlogged.twice", { range })
              : t("unlogged.multiple", { range, multiple: estimatedCycleCount })}
          </Text>
        </View>
      </View>
      <Button
        size="compact"
        label={t("unlogged.add", { date: formatDate(suggestedStartDate, "short") })}
        onPress={suggestPeriod}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          size="compact"
          label={t("unlogged.exclude")}
          onPress={excludeCycle}
        />
        <Button variant="secondary" size="compact" label={t("unlogged.keep")} onPress={keepCycle} />
      </ButtonRow>
    </Card>
  );
}
