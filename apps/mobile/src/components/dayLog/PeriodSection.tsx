import { PERIOD_FLAGS } from "@twotide/domain";
import Droplet from "lucide-react-native/icons/droplet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "../common/SegmentedControl";
import { Text } from "../common/Text";
import { PeriodQuestionSheet } from "../period/PeriodQuestionSheet";
import { FlowControl } from "./FlowControl";
import { LogSection } from "./LogSection";
import { useDayLogField } from "./useDayLog";
import type { SectionProps } from "./useDayLogEditor";
import { usePeriodSection } from "./usePeriodSection";

export function PeriodSection({ editor }: SectionProps): ReactNode {
  const { t } = useTranslation(["dayLog", "records"]);
  const { date } = editor;
  const flow = useDayLogField(date, "flow");
  const { periodDay, selectedFlag, hint, periodActions, selectFlag } = usePeriodSection(date);
  const isPeriodDay = periodDay !== null;
  const title = isPeriodDay ? t("records:periodDay", { day: periodDay }) : t("period.title");

  return (
    <LogSection icon={Droplet} title={title} sharingCategory="cycle" date={date}>
      <SegmentedControl
        label={t("period.title")}
        options={PERIOD_FLAGS}
        getLabel={(flag) => t(`records:periodFlags.${flag}`)}
        value={selectedFlag}
        selectedColor={isPeriodDay ? "periodText" : "text"}
        onSelect={selectFlag}
      />
      {hint !== null && (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      )}
      {(isPeriodDay || flow !== null) && <FlowControl editor={editor} />}
      <PeriodQuestionSheet periodActions={periodActions} />
    </LogSection>
  );
}
