import type { LocalDate } from "@twotide/domain";
import Heart from "lucide-react-native/icons/heart";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/ServicesContext";
import { useSyncState, useSyncStore } from "../../contexts/SyncContext";
import { IconTile } from "../common/IconTile";
import { RowGroup } from "../common/RowGroup";
import { SwitchRow } from "../common/SwitchRow";

export function IntimateDayCard({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation("dayLog");
  const { device } = useServices();
  const syncStore = useSyncStore();
  const isIntimate = useSyncState((state) => state.intimateDates.includes(date));

  function markDay(isOn: boolean): void {
    void syncStore.setIntimateDay(date, isOn);
    device.playHaptic();
  }

  return (
    <RowGroup>
      <SwitchRow
        isProminent
        title={t("intimate.title")}
        subtitle={t("intimate.subtitle")}
        leading={<IconTile icon={Heart} tone="periodSoft" />}
        isOn={isIntimate}
        onChange={markDay}
      />
    </RowGroup>
  );
}
