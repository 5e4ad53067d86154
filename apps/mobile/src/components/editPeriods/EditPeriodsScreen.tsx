import { getMonth } from "@twotide/domain";
import Pointer from "lucide-react-native/icons/pointer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../contexts/ClockContext";
import type { ScreenProps } from "../../navigation/routes";
import { MonthHeader } from "../calendar/MonthHeader";
import { useMonthNavigation } from "../calendar/useMonthNavigation";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { DiscardChangesGuard } from "../common/DiscardChangesGuard";
import { SameOrNewPeriodSheet } from "../common/SameOrNewPeriodSheet";
import { Screen } from "../common/Screen";
import { StackHeader } from "../common/StackHeader";
import { EditedRangeList } from "./EditedRangeList";
import { PeriodSelectionCard } from "./PeriodSelectionCard";
import { useEditPeriodsScreen } from "./useEditPeriodsScreen";

export function EditPeriodsScreen({ route }: ScreenProps<"EditPeriods">): ReactNode {
  const { t } = useTranslation(["cycle", "common"]);
  const { initialDate, isSuggestedStart } = route.params;
  const today = useToday();
  const monthNavigation = useMonthNavigation({
    initialMonth: getMonth(initialDate),
    maxMonth: getMonth(today),
  });
  const editor = useEditPeriodsScreen(isSuggestedStart ? initialDate : null);
  const { question } = editor;

  return (
    <Screen
      header={<StackHeader title={t("editPeriods.title")} />}
      footer={
        <Button
          label={t("common:actions.save")}
          isDisabled={!editor.hasChanges}
          onPress={editor.submitSelection}
        />
      }
    >
      <MonthHeader monthNavigation={monthNavigation} />
      <PeriodSelectionCard
        monthNavigation={monthNavigation}
        selection={editor.selection}
        onToggle={editor.toggleDay}
      />
      <Banner icon={Pointer} tone="accentSoft" message={t("editPeriods.instructions")} />
      <EditedRangeList ranges={editor.editedRanges} />
      <DiscardChangesGuard hasChanges={editor.hasChanges} />
      {question && (
        <SameOrNewPeriodSheet
          nearbyStartDate={question.nearbyStartDate}
          onSamePeriod={() => editor.saveChanges(question.samePeriodChanges)}
          onNewPeriod={() => editor.saveChanges(question.newPeriodChanges)}
          onClose={editor.dismissQuestion}
        />
      )}
    </Screen>
  );
}
