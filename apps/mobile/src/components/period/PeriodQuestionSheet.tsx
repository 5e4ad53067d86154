import type { ReactNode } from "react";

import { SameOrNewPeriodSheet } from "../common/SameOrNewPeriodSheet";
import { StartDateSheet } from "./StartDateSheet";
import type { PeriodActions } from "./usePeriodActions";

/** Renders nothing while `periodActions` has no question. */
export function PeriodQuestionSheet({
  periodActions,
}: {
  periodActions: PeriodActions;
}): ReactNode {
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
    <SameOrNewPeriodSheet
      nearbyStartDate={nearbyStartDate}
      onSamePeriod={() => saveChanges(samePeriodChanges, samePeriodAction)}
      onNewPeriod={() => saveChanges(newPeriodChanges, action)}
      onClose={dismissQuestion}
    />
  );
}
