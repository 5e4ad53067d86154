import { useQueryClient } from "@tanstack/react-query";
import Clock from "lucide-react-native/icons/clock";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import Eye from "lucide-react-native/icons/eye";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getLinkDataPrefix } from "../../api/queryKeys";
import { useSharedToday } from "../../api/useSharedToday";
import { useSyncState, useSyncStore } from "../../contexts/SyncContext";
import { Banner } from "../common/Banner";
import { Icon } from "../common/Icon";
import { Skeleton } from "../common/Skeleton";
import { Text } from "../common/Text";
import { SharedDayCard } from "../sharedDay/SharedDayCard";
import { SharedDaySkeleton } from "../sharedDay/SharedDaySkeleton";
import { SharedPatternAlerts } from "../sharedDay/SharedPatternAlerts";
import { GrowOnlyView } from "./GrowOnlyView";

function useCardRefreshAfterSync(): void {
  const syncStore = useSyncStore();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      syncStore.state.subscribe((state, previousState) => {
        if (previousState.isSyncing && !state.isSyncing) {
          void queryClient.invalidateQueries({ queryKey: getLinkDataPrefix("sharedToday") });
        }
      }),
    [syncStore, queryClient],
  );
}

function PreviewContent(): ReactNode {
  const { t } = useTranslation(["sharing", "common"]);
  const { query, isOutdated, sharedDay } = useSharedToday();
  const hasUnsyncedEdits = useSyncState(
    (state) => state.pendingEditCount > 0 && state.connectionStatus !== "online",
  );

  if (query.data && !isOutdated) {
    return (
      <GrowOnlyView>
        {hasUnsyncedEdits && <Banner icon={Clock} message={t("preview.unsynced")} />}
        <SharedDayCard
          sharedDay={sharedDay}
          lastUpdatedAt={query.isError ? query.data.fetchedAt : undefined}
        />
        <SharedPatternAlerts sharedDay={sharedDay} date={query.data.date} />
      </GrowOnlyView>
    );
  }
  // Unlike `isError`, this holds during a retry, so the switches below do not move.
  if (query.isFetchedAfterMount) {
    return (
      <Banner
        icon={CloudAlert}
        tone="surface"
        message={t("preview.unavailable")}
        action={{ label: t("common:actions.retry"), onPress: query.refetch }}
      />
    );
  }
  return (
    <Skeleton>
      <SharedDaySkeleton />
    </Skeleton>
  );
}

/** The partner's own components on the server's response. Nothing is derived from local logs. */
export function PartnerPreview({ partnerName }: { partnerName: string }): ReactNode {
  const { t } = useTranslation("sharing");
  useCardRefreshAfterSync();

  return (
    <View className="gap-2 rounded-sheet bg-accentSoft p-2">
      <View className="flex-row items-center gap-1.5 px-3 pt-2 pb-0.5">
        <Icon icon={Eye} size={16} color="accent" />
        <Text
          role="heading"
          variant="secondary"
          weight="semibold"
          color="accent"
          className="shrink"
        >
          {t("preview.title", { name: partnerName })}
        </Text>
      </View>
      <PreviewContent />
    </View>
  );
}
