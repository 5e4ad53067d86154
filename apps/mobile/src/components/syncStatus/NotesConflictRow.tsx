import { useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { useSyncState } from "../../contexts/SyncContext";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";

/** Leads to the earliest day on which two phones wrote different notes. */
export function NotesConflictRow(): ReactNode {
  const { t } = useTranslation("sync");
  const { formatDate } = useLocale();
  const navigation = useNavigation();
  const dayLogs = useSyncState((state) => state.dayLogs);
  const date = useMemo(
    () => dayLogs.find((dayLog) => dayLog.conflictingNotes.length > 0)?.date,
    [dayLogs],
  );

  if (!date) return null;
  return (
    <ListRow
      isProminent
      title={t("conflict.title", { date: formatDate(date, "short") })}
      subtitle={t("conflict.description")}
      leading={<IconTile icon={Copy} tone="warning" />}
      onPress={() => navigation.navigate("DayLog", { date })}
    />
  );
}
