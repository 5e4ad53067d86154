import { isNetworkError } from "@twotide/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLatestMessages } from "../../api/useLatestMessages";
import { useSyncState } from "../../contexts/SyncContext";
import { useLinkedName } from "../../hooks/useLinkedName";
import { Avatar } from "../common/Avatar";
import { OfflineTag } from "../common/OfflineTag";
import { Text } from "../common/Text";

export function ThreadHeader({ leading }: { leading?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const name = useLinkedName();
  const linkedRole = useSyncState(({ user }) => (user.role === "tracker" ? "partner" : "tracker"));
  const { isRefetchError, error } = useLatestMessages();

  return (
    <View className="min-h-[68px] flex-row flex-wrap content-center items-center justify-between gap-2 px-4 py-2">
      <View className="max-w-full flex-row items-center gap-3">
        {leading}
        {name ? <Avatar name={name} userRole={linkedRole} size={44} /> : null}
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          className={name ? "shrink" : "shrink pl-1"}
        >
          {name ?? t("tabs.messages")}
        </Text>
      </View>
      {isRefetchError && isNetworkError(error) && <OfflineTag />}
    </View>
  );
}
