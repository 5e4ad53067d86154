import {
  type CycleHistoryEntry,
  isValidCycleLength,
  MAX_CYCLE_LENGTH,
  MIN_CYCLE_LENGTH,
} from "@twotide/domain";
import Info from "lucide-react-native/icons/info";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { Banner } from "../common/Banner";
import { BottomSheet } from "../common/BottomSheet";
import { Button } from "../common/Button";
import { ListRow } from "../common/ListRow";
import { RowList } from "../common/RowGroup";
import { SwitchRow } from "../common/SwitchRow";
import { useCycleAnswers } from "./useCycleAnswers";
import { useCycleLabels } from "./useCycleLabels";

type CycleSheetProps = { entry: CycleHistoryEntry; onEditPeriod: () => void; onClose: () => void };

export function CycleSheet({ entry, onEditPeriod, onClose }: CycleSheetProps): ReactNode {
  const { t } = useTranslation(["cycle", "calendar"]);
  const { formatDateRange } = useLocale();
  const { datesLabel, lengthLabel } = useCycleLabels(entry);
  const { setExcluded } = useCycleAnswers();
  const { cycle, fertileWindow } = entry;
  const isInPause = cycle.exclusion === "pause";
  const isOutOfRange = cycle.cycleLength !== null && !isValidCycleLength(cycle.cycleLength);

  return (
    <BottomSheet title={datesLabel} onClose={onClose}>
      {isOutOfRange && (
        <Banner
          icon={Info}
          tone="muted"
          message={t("history.outOfRange", {
            minLength: MIN_CYCLE_LENGTH,
            maxLength: MAX_CYCLE_LENGTH,
          })}
        />
      )}
      <RowList>
        <ListRow title={t("history.cycleLength")} value={lengthLabel} />
        <ListRow
          title={t("calendar:states.period")}
          value={formatDateRange(cycle.startDate, cycle.lastMarkedDate)}
        />
        {fertileWindow && (
          <ListRow
            title={t("calendar:states.fertile")}
            value={formatDateRange(fertileWindow.fertileStart, fertileWindow.fertileEnd)}
          />
        )}
        <SwitchRow
          title={t("history.exclude")}
          subtitle={isInPause ? t("history.pausedDescription") : t("history.excludeDescription")}
          isOn={cycle.exclusion !== null}
          isDisabled={isInPause}
          onChange={(isExcluded) => setExcluded(cycle.startDate, isExcluded)}
        />
      </RowList>
      <Button
        variant="periodSoft"
        icon={Pencil}
        label={t("editPeriods.title")}
        onPress={onEditPeriod}
      />
    </BottomSheet>
  );
}
