import type { MessagesResponse } from "@twotide/contracts";
import type { OpenerId } from "@twotide/domain";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import MessageCircleHeart from "lucide-react-native/icons/message-circle-heart";
import { type ReactNode, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { useCoachingRecords } from "../../api/useCoachingRecords";
import { useServices } from "../../contexts/ServicesContext";
import { useLinkedName } from "../../hooks/useLinkedName";
import { Banner } from "../common/Banner";
import { EmptyState } from "../common/EmptyState";
import { useBottomInset } from "../common/Screen";
import { Composer } from "./Composer";
import { ThreadRow } from "./ThreadRow";
import { ThreadSkeleton } from "./ThreadSkeleton";
import { listThreadItems, type ThreadItem } from "./threadItems";
import { useMessageHistory } from "./useMessageHistory";
import { useOutbox } from "./useOutbox";
import { useReadMarking } from "./useReadMarking";

/** A new message scrolls into view only when the reader is near the newest one. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

type ConversationProps = { linkId: string; latestPage: MessagesResponse; initialOpenerId?: string };

/**
 * Must be a direct child of a ScreenFrame. The keyboard overlap is then measured from the top of
 * the window, so a tab bar below the screen is already subtracted.
 */
export function Conversation({
  linkId,
  latestPage,
  initialOpenerId,
}: ConversationProps): ReactNode {
  const { t } = useTranslation(["messages", "common"]);
  const name = useLinkedName();
  const bottomInset = useBottomInset();
  const timeZone = useServices().clock.getTimeZone();
  const records = useCoachingRecords();
  const { history, hasOlderPageFailed, loadOlderPage } = useMessageHistory(latestPage);
  const { unsentItems, sendMessage, retryMessage, removeMessage } = useOutbox(
    linkId,
    history.messages,
  );
  const listRef = useRef<FlatList<ThreadItem>>(null);
  useReadMarking(latestPage);

  const sentItems = useMemo(
    () => listThreadItems(history, records, timeZone),
    [history, records, timeZone],
  );
  const items = [...unsentItems, ...sentItems];

  function handleSend(text: string, openerId: OpenerId | null): void {
    sendMessage(text, openerId);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const olderPageStatus = (
    <View className="pb-3">
      {hasOlderPageFailed ? (
        <Banner
          icon={CloudAlert}
          message={t("olderFailed")}
          action={{ label: t("common:actions.retry"), onPress: loadOlderPage }}
        />
      ) : (
        <ThreadSkeleton />
      )}
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      {items.length === 0 ? (
        <ScrollView keyboardDismissMode="on-drag" contentContainerClassName="grow px-4">
          <EmptyState
            icon={MessageCircleHeart}
            title={t("empty.title", { name })}
            description={t("empty.description")}
          />
        </ScrollView>
      ) : (
        <FlatList
          ref={listRef}
          inverted
          data={items}
          renderItem={({ item }) => (
            <ThreadRow item={item} onRetry={retryMessage} onDelete={removeMessage} />
          )}
          ListFooterComponent={history.hasMore ? olderPageStatus : null}
          maintainVisibleContentPosition={SCROLL_ANCHOR}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="px-4"
          onEndReached={hasOlderPageFailed ? undefined : loadOlderPage}
        />
      )}
      <View style={{ paddingBottom: bottomInset }}>
        <Composer linkId={linkId} initialOpenerId={initialOpenerId} onSend={handleSend} />
      </View>
    </KeyboardAvoidingView>
  );
}
