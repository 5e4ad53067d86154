import type { Message } from "@twotide/contracts";
import { isOpenerId } from "@twotide/domain";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { useSyncState } from "../../contexts/SyncContext";
import { useLinkedName } from "../../hooks/useLinkedName";
import { Chip } from "../common/Chip";
import { ErrorText } from "../common/ErrorText";
import { Text } from "../common/Text";
import type { MessageItem } from "./threadItems";

export type FailedMessageActions = {
  onRetry: (message: Message) => void;
  onDelete: (message: Message) => void;
};

type MessageBubbleProps = FailedMessageActions & { item: MessageItem };

export function MessageBubble({ item, onRetry, onDelete }: MessageBubbleProps): ReactNode {
  const { message, status, isLastOfGroup } = item;
  const { t } = useTranslation(["messages", "openers", "common"]);
  const { formatTime } = useLocale();
  const name = useLinkedName();
  const isOwn = useSyncState((state) => state.user.id === message.senderId);

  // An opener from a newer app version falls back to its text in the sender's language.
  const { openerId } = message;
  const text = openerId && isOpenerId(openerId) ? t(`openers:${openerId}`) : message.text;

  return (
    <View
      className={`gap-1 ${isOwn ? "items-end" : "items-start"} ${isLastOfGroup ? "pb-3" : "pb-1"}`}
    >
      <View
        accessible
        aria-label={
          isOwn ? t("message.ownLabel", { text }) : t("message.receivedLabel", { name, text })
        }
        className={`max-w-[80%] rounded-[20px] px-3.5 py-2.5 ${isOwn ? "rounded-br-md bg-accent" : "rounded-bl-md bg-surface"}`}
      >
        <Text color={isOwn ? "onAccent" : "text"} selectable>
          {text}
        </Text>
      </View>
      {status !== "failed" && isLastOfGroup && (
        <Text variant="caption" color="textMuted" className="px-1">
          {status === "sending" ? t("message.sending") : formatTime(message.sentAt)}
        </Text>
      )}
      {status === "failed" && (
        <View className="max-w-full flex-row flex-wrap items-center justify-end gap-x-2">
          <ErrorText message={t("message.failed")} />
          <Chip
            role="button"
            icon={Trash}
            label={t("common:actions.delete")}
            onPress={() => onDelete(message)}
          />
          <Chip
            role="button"
            icon={RefreshCw}
            label={t("common:actions.retry")}
            onPress={() => onRetry(message)}
          />
        </View>
      )}
    </View>
  );
}
