import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLatestMessages } from "../../api/useLatestMessages";
import { useSyncState } from "../../contexts/SyncContext";
import { useLinkedName } from "../../hooks/useLinkedName";
import { useRecentDateFormatter } from "../../hooks/useRecentDateFormatter";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";

/** Quotes no text, since others may see the screen. Renders nothing without an unread message. */
export function UnreadMessageRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation("messages");
  const { formatDayAndTime } = useRecentDateFormatter();
  const name = useLinkedName();
  const userId = useSyncState((state) => state.user.id);
  const { data } = useLatestMessages();

  if (!name || !data?.unreadCount) return null;
  const latestMessage = data.messages.find(({ senderId }) => senderId !== userId);
  return (
    <ListRow
      isProminent
      leading={<IconTile icon={MessageCircle} tone="accent" />}
      title={t("unread", { name, count: data.unreadCount })}
      subtitle={latestMessage && formatDayAndTime(latestMessage.sentAt)}
      onPress={onPress}
    />
  );
}
