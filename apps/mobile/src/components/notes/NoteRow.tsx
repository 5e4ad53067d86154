import { useNavigation } from "@react-navigation/native";
import type { PartnerNote } from "@twotide/contracts";
import type { SyncState } from "@twotide/sync";
import Smartphone from "lucide-react-native/icons/smartphone";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useToday } from "../../contexts/ClockContext";
import { useLocale } from "../../contexts/LocaleContext";
import { useSyncState } from "../../contexts/SyncContext";
import { useRecentDateFormatter } from "../../hooks/useRecentDateFormatter";
import { capitalizeText } from "../../utils/capitalizeText";
import { DateBadge } from "../common/DateBadge";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

const PREVIEW_LINE_COUNT = 4;

/** Returns `null` also for a save in flight, so a row does not change when that save settles. */
function getSyncStatus(state: SyncState, noteId: string): "waiting" | "overLimit" | null {
  const edits = state.pendingNoteEdits.filter((edit) => edit.noteId === noteId);
  if (edits.some(({ isOverLimit }) => isOverLimit)) return "overLimit";
  return edits.length > 0 && state.connectionStatus !== "online" ? "waiting" : null;
}

export const NoteRow = memo(function NoteRow({ note }: { note: PartnerNote }): ReactNode {
  const { t } = useTranslation(["notes", "common"]);
  const { formatDate } = useLocale();
  const { formatDay } = useRecentDateFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const syncStatus = useSyncState((state) => getSyncStatus(state, note.id));

  const isToday = note.date === today;
  const isCurrentYear = note.date.slice(0, 4) === today.slice(0, 4);
  const monthLabel = formatDate(note.date, isCurrentYear ? "month" : "monthWithYear");
  const statusLabel = syncStatus && t(`status.${syncStatus}`);
  const statusColor = syncStatus === "overLimit" ? "warningText" : "textMuted";

  return (
    <Touchable
      aria-label={[formatDay(note.date), note.text, statusLabel].filter(Boolean).join(", ")}
      className="flex-row gap-3 py-3"
      onPress={() => navigation.navigate("NoteEditor", { noteId: note.id })}
    >
      <DateBadge date={note.date} color={isToday ? "accent" : "text"} />
      <View className="flex-1 pt-0.5">
        <Text variant="caption" weight="medium" color={isToday ? "accent" : "textMuted"}>
          {isToday ? t("common:today") : capitalizeText(monthLabel)}
        </Text>
        <Text numberOfLines={PREVIEW_LINE_COUNT}>{note.text}</Text>
        {syncStatus && (
          <View className="flex-row items-center gap-1 pt-1">
            <Icon icon={Smartphone} size={13} color={statusColor} />
            <Text variant="caption" weight="medium" color={statusColor} className="shrink">
              {statusLabel}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
});
