import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { BottomSheet } from "../common/BottomSheet";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Text } from "../common/Text";
import { StartDateSheet } from "./StartDateSheet";
import type { PeriodActions } from "./usePeriodActions";

/** Renders nothing while `periodActions` has no question. */
export function PeriodQuestionSheet({
  periodActions,
}: {
  periodActions: PeriodActions;
}): ReactNode {
  const { t } = useTranslation("home");
  const { formatDate } = useLocale();
  const { question, logPeriod, saveChanges, dismissQuestion } = periodActions;

  if (!question) return null;
  if (question.kind === "askStartDate") {
    return (
      <StartDateSheet
        suggestedStartDate={question.suggestedStartDate}
        minStartDate={question.minStartDate}
        endDate={question.endDate}
        onSave={logPeriod}
        onClose={dismissQuestion}
      />
    );
  }

  const { action, nearbyStartDate, newPeriodChanges, samePeriodChanges } = question;
  const samePeriodAction = action === "start" ? "ongoing" : action;
  return (
    <BottomSheet title={t("period.sameOrNew.title")} onClose={dismissQuestion}>
      <Text color="textMuted">
        {t("period.sameOrNew.description", { date: formatDate(nearbyStartDate, "long") })}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("period.sameOrNew.new")}
          onPress={() => saveChanges(newPeriodChanges, action)}
        />
        <Button
          label={t("period.sameOrNew.same")}
          onPress={() => saveChanges(samePeriodChanges, samePeriodAction)}
        />
      </ButtonRow>
    </BottomSheet>
  );
}
