import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLatestMessages } from "../../api/useLatestMessages";
import { useRefreshLinkData } from "../../api/useLinkQuery";
import { useSyncState } from "../../contexts/SyncContext";
import { useIsEntitled } from "../../hooks/useIsEntitled";
import { useLinkedName } from "../../hooks/useLinkedName";
import { SHORT_POLL_INTERVAL_MS, usePolling } from "../../hooks/usePolling";
import { EmptyState } from "../common/EmptyState";
import { QueryFallback } from "../common/QueryFallback";
import { Screen, ScreenFrame } from "../common/Screen";
import { LinkLockedState } from "../link/LinkLockedState";
import { Conversation } from "./Conversation";
import { ThreadSkeleton } from "./ThreadSkeleton";

type ThreadProps = {
  header: ReactNode;
  /** The next step for a user without a link. */
  linkButton: ReactNode;
  initialOpenerId?: string;
};

/** The message screen of either role, in each of its states. */
export function Thread({ header, linkButton, initialOpenerId }: ThreadProps): ReactNode {
  const { t } = useTranslation("messages");
  const linkId = useSyncState((state) => state.link?.id);
  const name = useLinkedName();
  const isEntitled = useIsEntitled();
  const query = useLatestMessages();
  usePolling(useRefreshLinkData("messages"), SHORT_POLL_INTERVAL_MS);
  usePolling(useRefreshLinkData("coachingRecords"));

  if (!linkId) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={HeartHandshake}
          title={t("unlinked.title")}
          description={t("unlinked.description")}
        >
          {linkButton}
        </EmptyState>
      </Screen>
    );
  }
  if (!isEntitled) {
    return (
      <Screen header={header}>
        <LinkLockedState
          title={t("locked.title")}
          description={t("locked.description", { name })}
        />
      </Screen>
    );
  }
  if (!query.data) {
    const skeleton = (
      <View className="grow justify-end">
        <ThreadSkeleton />
      </View>
    );
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={skeleton} />
      </Screen>
    );
  }
  return (
    <ScreenFrame>
      {header}
      <Conversation
        key={linkId}
        linkId={linkId}
        latestPage={query.data}
        initialOpenerId={initialOpenerId}
      />
    </ScreenFrame>
  );
}
