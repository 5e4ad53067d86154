import { SUMMARY_MONTH_COUNTS } from "@twotide/domain";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSyncState } from "../../contexts/SyncContext";
import { EmptyState } from "../common/EmptyState";
import { FirstPullGate } from "../common/FirstPullGate";
import { RowGroup } from "../common/RowGroup";
import { Screen, ScreenFrame } from "../common/Screen";
import { SegmentedControl } from "../common/SegmentedControl";
import { StackHeader } from "../common/StackHeader";
import { SwitchRow } from "../common/SwitchRow";
import { SharePdfButton } from "./SharePdfButton";
import { SummaryList } from "./SummaryList";
import { type SummaryOptions, useSummaryDocument } from "./useSummaryDocument";

const DEFAULT_OPTIONS: SummaryOptions = { monthCount: 6, includesNotes: false };

export function AppointmentSummaryScreen(): ReactNode {
  const { t } = useTranslation("summary");
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const summary = useSummaryDocument(options);
  const hasCompletedPull = useSyncState((state) => state.hasCompletedPull);

  const header = <StackHeader title={t("title")} />;
  const rangeControl = (
    <SegmentedControl
      label={t("range")}
      options={SUMMARY_MONTH_COUNTS}
      getLabel={(count) => t("monthCount", { count })}
      value={options.monthCount}
      onSelect={(monthCount) => setOptions({ ...options, monthCount })}
    />
  );

  if (!summary || !hasCompletedPull) {
    return (
      <Screen header={header}>
        <FirstPullGate>
          {rangeControl}
          <EmptyState
            icon={Stethoscope}
            title={t("empty.title")}
            description={t("empty.description")}
          />
        </FirstPullGate>
      </Screen>
    );
  }
  return (
    <ScreenFrame>
      {header}
      <SummaryList
        summary={summary}
        controls={
          <>
            {rangeControl}
            <RowGroup>
              <SwitchRow
                title={t("includeNotes")}
                subtitle={t("includeNotesHint")}
                isOn={options.includesNotes}
                onChange={(includesNotes) => setOptions({ ...options, includesNotes })}
              />
            </RowGroup>
          </>
        }
      />
      <SharePdfButton summary={summary} />
    </ScreenFrame>
  );
}
