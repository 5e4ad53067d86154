import { findDayLog, type LocalDate } from "@twotide/domain";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSyncState } from "../../contexts/SyncContext";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";

/** Renders nothing for a `date` with nothing to save. */
export function SaveStatus({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation("dayLog");
  const hasStorageFailure = useSyncState((state) => state.hasStorageFailure);
  const hasRecords = useSyncState(
    (state) => findDayLog(state.dayLogs, date) !== undefined || state.intimateDates.includes(date),
  );
  const color = hasStorageFailure ? "danger" : "textMuted";

  if (!hasRecords && !hasStorageFailure) return null;
  return (
    <View
      accessible
      aria-live="polite"
      className="max-w-full flex-row flex-wrap items-center justify-center gap-x-1"
    >
      <Icon icon={hasStorageFailure ? CircleAlert : Check} size={14} color={color} />
      <Text variant="captionDense" weight="semibold" color={color} className="shrink text-center">
        {hasStorageFailure ? t("notSaved") : t("saved")}
      </Text>
    </View>
  );
}
